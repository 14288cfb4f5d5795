const graphemeSegmenter = new Intl.Segmenter();

/** Splits after each space, and splits a word that is wider than a line into its characters. */
function splitAtBreaks(paragraph: string, fitsLine: (text: string) => boolean): string[] {
  return paragraph
    .split(/(?<= )/)
    .flatMap((word) =>
      fitsLine(word.trimEnd())
        ? word
        : Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment),
    );
}

/** Breaks `paragraph` into lines that each satisfy `fitsLine`. */
export function wrapText(paragraph: string, fitsLine: (text: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of splitAtBreaks(paragraph, fitsLine)) {
    if (line !== '' && !fitsLine((line + segment).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trimEnd()];
}
