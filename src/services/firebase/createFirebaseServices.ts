import { REQUEST_TIMEOUT_MS } from '../runWithTimeout';
import type { Services } from '../Services';
import { createAuthService } from './createAuthService';
import { createDatabase } from './createDatabase';
import type { FirebaseClients } from './createFirebaseClients';
import { createFunctionClient } from './createFunctionClient';

export function createFirebaseServices(
  clients: FirebaseClients,
): Pick<Services, 'auth' | 'database' | 'functions' | 'serverClock'> {
  const functions = createFunctionClient(clients.functions);
  return {
    auth: createAuthService(clients.auth),
    database: createDatabase(clients),
    functions,
    serverClock: { fetchTime: () => functions.call('getServerTime', {}, REQUEST_TIMEOUT_MS) },
  };
}
