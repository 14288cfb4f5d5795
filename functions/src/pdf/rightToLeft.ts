import createBidi from 'bidi-js';

const bidi = createBidi();

const RIGHT_TO_LEFT_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const LATIN_LETTER = /\p{Script=Latin}/u;

/** Invisible, and of the Arabic script. */
const ARABIC_LETTER_MARK = '\u061c';

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/**
 * pdfkit does not implement the bidirectional algorithm: it shapes a run in the script of its first
 * letter, and reverses the whole run if that script is right-to-left. This returns the run that it
 * turns into the correct display order of `line`, with Arabic letters still in their joining order.
 */
export function toRightToLeftRun(line: string): string {
  if (!hasRightToLeftText(line)) return line;
  const levels = bidi.getEmbeddingLevels(line, LATIN_LETTER.test(line) ? 'ltr' : 'rtl');
  const displayedCharacters = [...bidi.getReorderedString(line, levels)];
  return ARABIC_LETTER_MARK + displayedCharacters.reverse().join('');
}
