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

/** Returns plain `data` without what Firestore cannot store: lone surrogates and `undefined` fields. */
export function removeLoneSurrogates<Data>(data: Data): Data {
  if (typeof data === 'string') return data.replace(LONE_SURROGATES, '') as Data;
  if (Array.isArray(data)) return data.map(removeLoneSurrogates<unknown>) as Data;
  if (typeof data !== 'object' || data === null) return data;
  const entries = Object.entries(data as Record<string, unknown>).filter(
    ([, value]) => value !== undefined,
  );
  return Object.fromEntries(
    entries.map(([key, value]) => [key, removeLoneSurrogates(value)]),
  ) as Data;
}
