import type { Mission, Rates } from '@/domain';
import { buildFleet, buildMission, buildVehicle } from './builders';
import { buildSavedPlace } from './buildSavedPlace';
import type { FakeServices } from './fakes/createFakeServices';
import { MEMBERS, pressControl, renderApp } from './renderApp';

export async function renderTransfers(mission: Partial<Mission> = {}, rates: Rates | null = null) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.client,
    documents: {
      missions: [buildMission(mission)],
      fleets: [buildFleet()],
      vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2', plate: 'GW-930-TA' })],
      savedPlaces: [buildSavedPlace()],
    },
  });
  services.functions.call.mockImplementation((name) =>
    Promise.resolve(name === 'getClientRates' ? { rates } : { reference: 'KR-1002' }),
  );
  return services;
}

export async function openBlankForm() {
  const services = await renderTransfers();
  await pressControl('New request');
  return services;
}

export async function openFilledForm(mission?: Partial<Mission>) {
  const services = await renderTransfers(mission);
  await pressControl(/KR-1001/);
  await pressControl('Request again');
  return services;
}

/** Returns the input of each `createMission` call. */
export function listSubmissions({ call }: FakeServices['functions']) {
  return call.mock.calls.filter(([name]) => name === 'createMission').map(([, input]) => input);
}
