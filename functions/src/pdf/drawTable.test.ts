import '@/test/support/loadPdfkitNatively';
import { extractPdfPages } from '@/test/support/extractPdfPages';
import { drawTable } from './drawTable';
import { renderPdf } from './renderPdf';

describe('a table of 80 rows', () => {
  const rows = Array.from({ length: 80 }, (_, index) => [`Row ${index}`]);
  let pages: string[];

  beforeAll(async () => {
    const pdf = await renderPdf({ title: 'Table', footer: 'Footer' }, (document) =>
      drawTable(document, [{ title: 'Name', widthFraction: 1 }], rows),
    );
    pages = await extractPdfPages(pdf);
  });

  test('prints every row once, in order', () => {
    expect(pages.join('\n').match(/Row \d+/g)).toEqual(rows.flat());
  });

  test('repeats the header row on every page', () => {
    expect(pages.map((page) => page.split('\n')[0])).toEqual(['NAME', 'NAME', 'NAME']);
  });

  test('numbers every page', () => {
    expect(pages.join('\n').match(/Page \d of \d/g)).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });
});

test('a cell prints every line of a text with line breaks', async () => {
  const text = 'The longest line of this cell\nSecond line';
  const pdf = await renderPdf({ title: 'Table', footer: 'Footer' }, (document) =>
    drawTable(document, [{ title: 'Note', widthFraction: 1 }], [[text]]),
  );
  expect(await extractPdfPages(pdf)).toEqual([expect.stringContaining(text)]);
});
