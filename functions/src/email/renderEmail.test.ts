import { renderEmailHtml, renderEmailText } from './renderEmail';

const PAGE = {
  companyName: '<b>Nordvia</b>',
  canOptOut: true,
  heading: '<b>Heading</b>',
  paragraphs: ['<b>First</b> line\nSecond line'],
  warnings: ['<b>Warning</b>'],
  highlight: '<b>CODE</b>',
  action: { label: '<b>Open</b>', url: 'https://pages.example/"><b>' },
  details: [{ label: '<b>Label</b>', value: '<b>=1+1</b>' }],
};

describe('renderEmailHtml', () => {
  test('escapes markup in every field', () => {
    expect(renderEmailHtml(PAGE)).not.toContain('<b>');
  });

  test('keeps a line break', () => {
    expect(renderEmailHtml(PAGE)).toContain('line<br>Second line');
  });
});

describe('renderEmailText', () => {
  test('contains every field unchanged, after the transport company’s name', () => {
    expect(renderEmailText(PAGE).split('\n\n').slice(0, -1)).toEqual([
      '<b>Nordvia</b>',
      '<b>Heading</b>',
      '<b>First</b> line\nSecond line',
      '- <b>Warning</b>',
      '<b>CODE</b>',
      '<b>Open</b>: https://pages.example/"><b>',
      '<b>Label</b>: <b>=1+1</b>',
    ]);
  });

  test('mentions Settings only for an email that can be turned off', () => {
    expect(renderEmailText({ ...PAGE, canOptOut: false })).not.toContain('Settings');
  });
});

test.each([renderEmailHtml, renderEmailText])('%p names Keyroute only in the footer', (render) => {
  expect(render(PAGE).match(/.{0,10}Keyroute/g)).toEqual(['Sent with Keyroute']);
});
