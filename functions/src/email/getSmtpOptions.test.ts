import { getSmtpOptions } from './getSmtpOptions';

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
