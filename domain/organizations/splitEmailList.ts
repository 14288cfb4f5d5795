const QUOTED_NAME = /"[^"]*"\s*(?=<)/g;

/** Outlook writes `Kuiper, Sanne <sanne@…>` without quotes, so that comma is not a separator. */
const LEADING_SURNAME = /(^|[;\n])[^;\n,@<.]+,(?=[^;\n,@<]+<)/g;

function hasAtSign(text: string): boolean {
  return text.includes('@');
}

function extractAddresses(entry: string): string[] {
  const unnamedEntry = entry.replace(/(^|>)[^<>@]*</g, ' ').replace(/[<>"]|mailto:/gi, ' ');
  const words = unnamedEntry.trim().split(/\s+/);
  if (words.every(hasAtSign)) return words;

  const addressCells = entry.split('\t').filter(hasAtSign);
  return addressCells.length > 0 ? addressCells : [entry];
}

/**
 * Splits addresses as typed, or as pasted from a mail program or a spreadsheet. An entry that holds
 * no recognizable address is returned whole, so that validation can name it.
 */
export function splitEmailList(text: string): string[] {
  return text
    .replace(QUOTED_NAME, '')
    .replace(LEADING_SURNAME, '$1')
    .split(/[,;\r\n]/)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '')
    .flatMap(extractAddresses);
}
