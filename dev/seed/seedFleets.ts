import { randomUUID } from 'node:crypto';
import { CLIENTS } from './samples/organizations';
import { FLEETS, VEHICLES } from './samples/vehicles';
import { signInOnce } from './signInOnce';

/** Creates each client's fleets, vehicles and saved places. */
export async function seedFleets(): Promise<void> {
  for (const { id, name, client } of Object.values(FLEETS)) {
    const { functions } = await signInOnce(client.requester);
    await functions.call('saveFleet', { id, name, organizationId: client.fields.id });
  }
  for (const { fleet, odometerKm, ...vehicle } of Object.values(VEHICLES)) {
    const { functions } = await signInOnce(fleet.client.requester);
    await functions.call('saveVehicle', { ...vehicle, fleetId: fleet.id });
  }
  for (const { requester, fields, savedPlaces } of Object.values(CLIENTS)) {
    const { functions } = await signInOnce(requester);
    for (const [name, stop] of Object.entries(savedPlaces)) {
      await functions.call('savePlace', {
        id: randomUUID(),
        organizationId: fields.id,
        name,
        stop,
      });
    }
  }
}
