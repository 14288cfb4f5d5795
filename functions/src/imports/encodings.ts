import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import type { ImportQuestion } from '@/domain';

export const ENCODING_QUESTION_ID = 'encoding';

/** Excel's plain CSV uses its computer's code page, and does not record which one. */
const DEFAULT_CODE_PAGE = 'windows-1252';
const LATIN_CODE_PAGES = [DEFAULT_CODE_PAGE, 'windows-1250', 'windows-1254'];
const CODE_PAGES = [
  ...LATIN_CODE_PAGES,
  'windows-1257',
  'windows-1251',
  'windows-1253',
  'macintosh',
];

const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

/** Returns the encoding that `content` is decoded with. `answer` is the user's choice of code page. */
export function getEncoding(content: Buffer, answer: string | undefined): string {
  if (UTF16_BYTE_ORDER_MARKS.includes(content.toString('hex', 0, 2))) return 'utf-16';
  if (isUtf8(content)) return 'utf-8';
  return CODE_PAGES.find((codePage) => codePage === answer) ?? DEFAULT_CODE_PAGE;
}

function listReadings(text: string, encoding: string, codePages: readonly string[]): string[] {
  const bytes = iconv.encode(text, encoding);
  return codePages.map((codePage) => iconv.decode(bytes, codePage));
}

/** `Škoda` has the same bytes in each Latin code page, while `Biały` could also be `Bia³y`. */
export function isAmbiguousText(text: string, encoding: string): boolean {
  if (!CODE_PAGES.includes(encoding) || !/\P{ASCII}/u.test(text)) return false;
  return listReadings(text, encoding, LATIN_CODE_PAGES).some((reading) => reading !== text);
}

const MAX_SAMPLE_WORD_COUNT = 4;

/** Offers the ambiguous words of `texts` as each code page reads them. */
export function createEncodingQuestion(
  texts: readonly string[],
  encoding: string,
): ImportQuestion | null {
  const words = [...new Set(texts.flatMap((text) => text.split(/\s/)))]
    .filter((word) => isAmbiguousText(word, encoding))
    .slice(0, MAX_SAMPLE_WORD_COUNT);
  if (words.length === 0) return null;

  const readings = listReadings(words.join(', '), encoding, CODE_PAGES);
  const choices = CODE_PAGES.map((value, index) => ({
    value,
    label: readings[index] ?? '',
  })).filter(({ label }, index) => readings.indexOf(label) === index && !label.includes('\uFFFD'));
  return { id: ENCODING_QUESTION_ID, title: 'Which spelling is right?', choices };
}
