import { renderEmailHtml, renderEmailText } from './renderEmail';

const CONTENT = {
  heading: '<b>Heading</b>',
  paragraphs: ['<b>First</b> line\nSecond line'],
  highlight: '<b>CODE</b>',
  details: [{ label: '<b>Label</b>', value: '<b>=1+1</b>' }],
};

describe('renderEmailHtml', () => {
  test('escapes markup in every field', () => {
    expect(renderEmailHtml(CONTENT)).not.toContain('<b>');
  });

  test('keeps a line break', () => {
    expect(renderEmailHtml(CONTENT)).toContain('line<br>Second line');
  });
});

describe('renderEmailText', () => {
  test('contains every field unchanged', () => {
    expect(renderEmailText(CONTENT)).toContain(
      '<b>Heading</b>\n\n<b>First</b> line\nSecond line\n\n<b>CODE</b>\n\n<b>Label</b>: <b>=1+1</b>',
    );
  });
});
