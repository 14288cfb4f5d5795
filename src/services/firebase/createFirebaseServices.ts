import type { Services } from '../Services';
import { createAuthService } from './createAuthService';
import { createDatabase } from './createDatabase';
import type { FirebaseClients } from './createFirebaseClients';
import { createFunctionClient } from './createFunctionClient';

export function createFirebaseServices(
  clients: FirebaseClients,
): Pick<Services, 'auth' | 'database' | 'functions'> {
  return {
    auth: createAuthService(clients.auth),
    database: createDatabase(clients),
    functions: createFunctionClient(clients.functions),
  };
}
