import { createStore, type AppStore } from '@/src/createStore';
import type { AuthUser } from '@/src/services/backendServices';
import type { CoreServices } from '@/src/services/Services';
import { SESSION_STORAGE_KEY } from '@/src/store/storageKeys';

/** Creates the app's store, without screens, for a driver who is already signed in. */
export async function launchDriverApp(
  services: CoreServices,
  { id, email, fullName }: AuthUser,
  organizationId: string,
): Promise<AppStore> {
  const selection = { organizationId, appRole: 'driver' };
  const session = { user: { id, email, fullName }, selection, lastSelection: selection };
  await services.storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  return createStore(services);
}
