import { registerRootComponent } from 'expo';
import { App } from './App';
import { defineLocationTask } from './services/device/defineLocationTask';
import type { Services } from './services/Services';
import { handleLocationFixes } from './tracking/handleLocationFixes';

/** Call at the entry point's module scope, because the system may start only the location task. */
export function registerPhoneApp(services: Services): void {
  defineLocationTask((fixes) =>
    handleLocationFixes(services, fixes).catch((error: unknown) =>
      services.errorReporter.reportError(error, 'tracking'),
    ),
  );
  registerRootComponent(() => <App services={services} />);
}
