import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { importCallables } from '@/domain/imports/importCallables';
import type { vehicleCallables } from '@/domain/vehicles/vehicleCallables';
import { buildMissionRequest, buildVehicle } from '@/test/support/builders';
import type { TestCallers } from '@/test/support/emulator/createTestCallers';
import { buildPreviewInput, buildTransferCsv } from '@/test/support/importFiles';
import { CLIENT_ORG_ADMINS, CLIENT_ORG_USERS, type AccessTable } from './accessCase';

function buildUniqueVehicle({ company }: TestCallers) {
  const { fleetId, organizationId, logisticsOrgId } = company.vehicle;
  const id = randomUUID();
  return buildVehicle({ id, plate: id.slice(0, 8), fleetId, organizationId, logisticsOrgId });
}

async function storeVehicle(callers: TestCallers) {
  const vehicle = buildUniqueVehicle(callers);
  await storeDocuments('vehicles', [vehicle]);
  return vehicle;
}

function buildFleetInput(organizationId: string) {
  const id = randomUUID();
  return { id, organizationId, name: `Fleet ${id}` };
}

export const VEHICLE_ACCESS: AccessTable<typeof vehicleCallables & typeof importCallables> = {
  saveFleet: [
    {
      subject: 'for a client that has a fleet',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: ({ company }) => buildFleetInput(company.clientOrg.id),
    },
    {
      subject: 'for a logistics organization',
      allowed: [],
      arrangeInput: ({ company }) => buildFleetInput(company.logisticsOrg.id),
    },
  ],
  deleteFleet: [
    {
      subject: 'for an empty fleet',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: async ({ company }) => {
        const fleet = { ...company.fleet, id: randomUUID() };
        await storeDocuments('fleets', [fleet]);
        return { fleetId: fleet.id };
      },
    },
  ],
  saveVehicle: [
    { subject: 'for a new vehicle', allowed: CLIENT_ORG_USERS, arrangeInput: buildUniqueVehicle },
    {
      subject: 'for another user’s vehicle',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: storeVehicle,
    },
  ],
  refreshVehicles: [
    {
      subject: 'for a client',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: ({ company }) => ({ organizationId: company.clientOrg.id }),
    },
  ],
  setVehicleArchived: [
    {
      subject: 'for a client’s vehicle',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: async (callers) => {
        const vehicle = await storeVehicle(callers);
        return { vehicleId: vehicle.id, isArchived: true };
      },
    },
  ],
  previewVehicleImport: [
    {
      subject: 'for a client',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: ({ company }) => ({
        organizationId: company.clientOrg.id,
        fileName: 'fleet.csv',
        contentBase64: btoa('Plate,Make,Model\nAB-123-CD,Peugeot,208'),
      }),
    },
  ],
  previewTransferImport: [
    {
      subject: 'for a client',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: ({ company }) => buildPreviewInput(company.clientOrg.id, buildTransferCsv(1)),
    },
  ],
  importTransfers: [
    {
      subject: 'for a client’s fleet',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: (callers) => ({
        fleetId: callers.company.fleet.id,
        transfers: [{ vehicle: buildUniqueVehicle(callers), trip: buildMissionRequest() }],
      }),
    },
  ],
  importVehicles: [
    {
      subject: 'for a client’s fleet',
      allowed: CLIENT_ORG_ADMINS,
      arrangeInput: (callers) => ({
        fleetId: callers.company.fleet.id,
        vehicles: [buildUniqueVehicle(callers)],
      }),
    },
  ],
};
