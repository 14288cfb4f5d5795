/** Letters that Unicode decomposition does not reduce to ASCII. */
const ASCII_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Lower-cases `text` and removes accents, spaces and punctuation: `K-AB 123` gives `kab123`. */
export function toSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[ßæœøłđı]/g, (letter) => ASCII_LETTERS[letter] ?? letter);
}

/** Formats `count` with its noun: `1 photo`, `2 photos`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}

/** With the `u` flag, this matches only a surrogate that is not half of a pair. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Returns JSON `data` without the lone surrogates in its strings, which Firestore cannot store. */
export function removeLoneSurrogates<Data>(data: Data): Data {
  const json = JSON.stringify(data ?? null, (_key, value: unknown) =>
    typeof value === 'string' ? value.replace(LONE_SURROGATES, '') : value,
  );
  return JSON.parse(json) as Data;
}
