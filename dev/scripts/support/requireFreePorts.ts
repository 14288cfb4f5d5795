import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '@/dev/emulators/emulatorSettings';
import { ScriptError } from './ScriptError';

/** `ports` maps each service's name to the port that it is about to listen on. */
export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new ScriptError(
        `Port ${port} (${serviceName}) is in use. Stop the program that holds it, which is ` +
          `often another "npm run dev" or "npm test". "lsof -i :${port}" names it.`,
      );
    });
    await once(server.close(), 'close');
  }
}
