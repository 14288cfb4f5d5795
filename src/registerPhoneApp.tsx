import { registerRootComponent } from 'expo';
import { App } from './App';
import { createStore, type AppStore } from './createStore';
import { defineSyncTask } from './services/device/backgroundSync';
import { defineLocationTask } from './services/device/location';
import type { Services } from './services/Services';
import { sendQueuedWork } from './sync/backgroundWork';
import { handleLocationFixes } from './tracking/handleLocationFixes';

/** Call at the entry point's module scope, because the system may start only a background task. */
export function registerPhoneApp(services: Services): void {
  // Android mounts the root component again in the same runtime, and the sync task can run beside
  // it. They share one store, so there is one set of workers. The location task needs none.
  let store: AppStore | undefined;
  const getStore = () => (store ??= createStore(services));

  defineLocationTask((fixes) =>
    handleLocationFixes(services, fixes).catch((error: unknown) =>
      services.errorReporter.reportError(error, 'tracking'),
    ),
  );
  defineSyncTask(() => getStore().dispatch(sendQueuedWork()));
  registerRootComponent(() => <App services={services} store={getStore()} />);
}
