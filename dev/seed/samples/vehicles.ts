import { toSearchKey, type EnergyType } from '@/domain';
import { CLIENTS, type SampleClient } from './organizations';

interface SampleFleet {
  id: string;
  name: string;
  client: SampleClient;
}

export const FLEETS = {
  france: { id: 'fleet-france', name: 'Northern France', client: CLIENTS.belvoie },
  benelux: { id: 'fleet-benelux', name: 'Benelux', client: CLIENTS.belvoie },
  stock: { id: 'fleet-stock', name: 'Used stock', client: CLIENTS.delcourt },
  lease: { id: 'fleet-lease', name: 'Lease returns', client: CLIENTS.flandre },
  cologne: { id: 'fleet-cologne', name: 'Cologne', client: CLIENTS.belvoieRheinland },
} satisfies Record<string, SampleFleet>;

function buildVehicle(
  fleet: SampleFleet,
  [plateCountry, plate]: [string, string],
  [make, model]: [string, string],
  energyType: EnergyType,
  odometerKm: number,
) {
  const id = `vehicle-${toSearchKey(plate)}`;
  // The sample photos show a silver car.
  return { id, fleet, plateCountry, plate, make, model, energyType, odometerKm, color: 'Silver' };
}
export type SampleVehicle = ReturnType<typeof buildVehicle>;

const { france, benelux, stock, lease, cologne } = FLEETS;

export const VEHICLES = {
  peugeot308: buildVehicle(france, ['F', 'GT-482-LM'], ['Peugeot', '308'], 'petrol', 38_214),
  scala: buildVehicle(france, ['F', 'GW-930-TA'], ['Škoda', 'Scala'], 'petrol', 21_870),
  clio: buildVehicle(france, ['F', 'HB-207-RC'], ['Renault', 'Clio'], 'hybrid', 9_432),
  astra: buildVehicle(france, ['F', 'GR-561-DK'], ['Opel', 'Astra'], 'diesel', 47_655),
  fiat500: buildVehicle(france, ['F', 'GS-774-BN'], ['Fiat', '500'], 'hybrid', 26_340),
  citroenC4: buildVehicle(france, ['F', 'HA-395-JE'], ['Citroën', 'C4'], 'diesel', 15_207),
  golf: buildVehicle(benelux, ['B', '2-KDR-615'], ['Volkswagen', 'Golf'], 'petrol', 33_061),
  corolla: buildVehicle(benelux, ['B', '2-MPX-348'], ['Toyota', 'Corolla'], 'hybrid', 18_749),
  audiA3: buildVehicle(benelux, ['B', '2-HLT-902'], ['Audi', 'A3'], 'diesel', 41_526),
  volvoEx30: buildVehicle(benelux, ['NL', 'X-482-TD'], ['Volvo', 'EX30'], 'electric', 7_893),
  leon: buildVehicle(stock, ['B', '2-FBW-271'], ['Seat', 'Leon'], 'petrol', 62_480),
  ceed: buildVehicle(stock, ['B', '2-GXP-118'], ['Kia', 'Ceed'], 'petrol', 30_918),
  focus: buildVehicle(stock, ['B', '1-YRC-836'], ['Ford', 'Focus'], 'diesel', 88_115),
  megane: buildVehicle(lease, ['F', 'GP-318-VS'], ['Renault', 'Mégane'], 'diesel', 71_342),
  yaris: buildVehicle(lease, ['F', 'GN-604-HF'], ['Toyota', 'Yaris'], 'hybrid', 54_086),
  tucson: buildVehicle(lease, ['F', 'GQ-925-EW'], ['Hyundai', 'Tucson'], 'hybrid', 66_719),
  bmw118i: buildVehicle(cologne, ['D', 'K BV 2041'], ['BMW', '118i'], 'petrol', 24_602),
  mazda3: buildVehicle(cologne, ['D', 'K BV 1187'], ['Mazda', '3'], 'hybrid', 12_958),
};
