import { classifySmtpError, getSmtpOptions } from './smtp';

const ACCOUNT = { host: 'smtp.example.com', port: 587, user: 'keyroute', password: 'password' };

describe('getSmtpOptions', () => {
  test.each(['smtp.example.com', '127.0.0.1.example.com', '192.0.2.1'])(
    'requires TLS for %s',
    (host) => {
      expect(getSmtpOptions({ ...ACCOUNT, host }).requireTLS).toBe(true);
    },
  );

  test('allows plain text on loopback', () => {
    expect(getSmtpOptions({ ...ACCOUNT, host: '127.0.0.1' }).requireTLS).toBe(false);
  });

  test('uses implicit TLS on port 465', () => {
    expect(getSmtpOptions({ ...ACCOUNT, port: 465 }).secure).toBe(true);
  });
});

describe('classifySmtpError', () => {
  test.each([
    ['an unknown mailbox', { command: 'RCPT TO', responseCode: 550 }, 'rejected'],
    ['an oversized message', { command: 'DATA', responseCode: 552 }, 'rejected'],
    ['a temporary refusal', { command: 'RCPT TO', responseCode: 451 }, 'outage'],
    ['an unavailable service', { command: 'CONN', responseCode: 421 }, 'outage'],
    ['a refused password', { command: 'AUTH PLAIN', responseCode: 535 }, 'outage'],
    ['a refused connection', { code: 'ESOCKET', command: 'CONN' }, 'outage'],
  ])('classifies %s', (_description, fields, expectedFailure) => {
    expect(classifySmtpError(Object.assign(new Error(), fields)).failure).toBe(expectedFailure);
  });
});
