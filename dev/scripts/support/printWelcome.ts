import { networkInterfaces } from 'node:os';
import { INBOX_URL } from '@/dev/mail/mailSettings';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '@/dev/seed/testLogins';
import { EXPO_PORT, PREVIEW_URL, type EntryPoint } from './startExpo';

function getLanUrls(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${EXPO_PORT}`);
}

export function printWelcome(entryPoint: EntryPoint): void {
  const appUrls = entryPoint === 'preview' ? [PREVIEW_URL] : getLanUrls();
  const loginRows = Object.values(TEST_LOGINS).map(
    ({ email, fullName, description }) =>
      `    ${email.padEnd(28)}${fullName.padEnd(18)}${description}`,
  );
  console.log(`
Keyroute is running.

  App    ${appUrls.join(' or ') || 'This computer is on no network that a phone could join.'}
  Inbox  ${INBOX_URL}
  Logs   expo-debug.log, emulators-debug.log, esbuild-debug.log

  Test logins (password: ${TEST_LOGIN_PASSWORD})
${loginRows.join('\n')}

Press Ctrl-C to stop.`);
}
