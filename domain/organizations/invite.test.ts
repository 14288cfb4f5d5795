import { emailListSchema, inviteCodeSchema } from './invite';

function getEmailListError(text: string) {
  return emailListSchema.safeParse(text).error?.issues[0]?.message;
}

describe('inviteCodeSchema', () => {
  test.each([
    '7KQ4-M2XD',
    ' 7kq4m2xd ',
    '7kq4 m2xd',
    '7KQ4–M2XD',
    'Your Keyroute invite code is 7KQ4-M2XD. To join CARS-RENT, sign in.',
  ])('reads %j as 7KQ4-M2XD', (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('7KQ4-M2XD');
  });

  test.each(['7KQ4-M2X', '7KQ4-M2XDD'])('rejects %j with the expected form', (text) => {
    expect(inviteCodeSchema.safeParse(text).error?.issues[0]?.message).toContain(
      '8 letters and digits',
    );
  });
});

describe('emailListSchema', () => {
  test.each([
    ['commas', 'ana@x.be, Bo@Y.nl'],
    ['semicolons', 'ana@x.be;bo@y.nl;'],
    ['spaces', ' ana@x.be  bo@y.nl '],
    ['lines', 'ana@x.be\r\n\r\nbo@y.nl\r\n'],
    ['display names', 'Ana Díaz <ana@x.be>, Bo J. Smit <bo@y.nl>'],
    ['display names without a separator', 'Ana Díaz <ana@x.be> Bo Smit <bo@y.nl>'],
    ['quoted names', '"Díaz, Ana" <ana@x.be>, "bo@y.nl" <bo@y.nl>'],
    ['surnames first', 'Díaz, Ana <ana@x.be>; Smit, Bo <bo@y.nl>'],
    ['spreadsheet rows', 'Ana Díaz\tana@x.be\nBo Smit\tbo@y.nl\tDriver'],
    ['mailto links', 'mailto:ana@x.be, <mailto:bo@y.nl>'],
    ['a repeated address', 'ana@x.be, bo@y.nl, ANA@x.be'],
  ])('reads a list with %s', (_description, text) => {
    expect(emailListSchema.parse(text)).toEqual(['ana@x.be', 'bo@y.nl']);
  });

  test('names each invalid entry', () => {
    expect(getEmailListError('cy.z.fr, Ana <ana@x.be>, bo@y')).toBe(
      '“cy.z.fr”, “bo@y” aren’t email addresses.',
    );
  });

  test('does not shorten an address that contains a space', () => {
    expect(getEmailListError('ana diaz@x.be')).toBe('“ana diaz@x.be” isn’t an email address.');
  });

  test('rejects separators without an address', () => {
    expect(getEmailListError(' ,; ')).toBe('Enter at least one email address.');
  });

  test('rejects 51 addresses with the limit', () => {
    const text = Array.from({ length: 51 }, (_, index) => `driver${index}@x.be`).join(',');

    expect(getEmailListError(text)).toBe('Invite up to 50 people at a time.');
  });
});
