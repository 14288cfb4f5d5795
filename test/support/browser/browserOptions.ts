import which from 'which';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Brussels',
};

export function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
