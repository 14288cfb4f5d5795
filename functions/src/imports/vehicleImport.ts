import {
  getPlateLabel,
  getVehicleName,
  IMPORT_FIELD_LABELS,
  VehicleIndex,
  type ImportField,
  type VehicleDetails,
} from '@/domain';
import { requireAdminOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { requireDocument } from '../common/firestore';
import { requireFleetManager } from '../vehicles/fleets';
import {
  buildPreview,
  IMPORT_OPTIONS,
  PREVIEW_OPTIONS,
  readRememberedColumns,
  rememberColumns,
  type RowDescription,
} from './importPreview';
import {
  createVehicleMatcher,
  listStoredVehicles,
  storeVehicles,
  type VehicleMatch,
} from './storeVehicles';

function describeMatch(
  details: VehicleDetails,
  { vehicle, outcome, addedDetails }: VehicleMatch,
): RowDescription {
  const title = `${getPlateLabel(details)} · ${getVehicleName(details)}`;
  if (outcome === 'new') {
    return {
      title,
      status: 'new',
      description: [details.color, details.vin].filter(Boolean).join(' · '),
    };
  }
  if (outcome === 'update') {
    const labels = Object.keys(addedDetails).map(
      (field) => IMPORT_FIELD_LABELS[field as ImportField],
    );
    return { title, status: 'update', description: `Fills in: ${labels.join(', ')}` };
  }
  const hasOtherVin = details.vin !== null && details.vin !== vehicle.vin;
  const listing = vehicle.archivedAt === null ? 'Already listed' : 'In your archive';
  return {
    title,
    status: 'skipped',
    description: `${listing} as ${getPlateLabel(vehicle)}${hasOtherVin ? ', with another VIN' : ''}`,
  };
}

export const previewVehicleImport = defineCallable(
  'previewVehicleImport',
  async ({ organizationId, fileName, contentBase64, columnMapping, ...options }, { userId }) => {
    const organization = await requireDocument('organizations', organizationId);
    await requireAdminOrDispatcher(organization, userId);
    // Imported here, so that other functions start without the spreadsheet libraries.
    const [{ parseVehicleFile }, storedVehicles, rememberedColumns] = await Promise.all([
      import('../vehicles/parseVehicleFile'),
      listStoredVehicles(organizationId),
      readRememberedColumns(organizationId, 'vehicle'),
    ]);

    const file = await parseVehicleFile(
      Buffer.from(contentBase64, 'base64'),
      fileName,
      columnMapping,
      {
        ...options,
        rememberedColumns,
        storedVehicles: new VehicleIndex(storedVehicles),
      },
    );
    const matchVehicle = createVehicleMatcher(organizationId, storedVehicles);
    const preview = buildPreview(file, (details) => describeMatch(details, matchVehicle(details)));
    const odometerUnit = organization.distanceUnit;
    return { ...preview, items: preview.items.map((vehicle) => ({ ...vehicle, odometerUnit })) };
  },
  PREVIEW_OPTIONS,
);

export const importVehicles = defineCallable(
  'importVehicles',
  async ({ fleetId, columns, vehicles }, { userId }) => {
    const fleet = await requireDocument('fleets', fleetId);
    const { fullName } = await requireFleetManager(fleet, userId);

    const matches = await storeVehicles(vehicles, fleet, { userId, fullName });
    await rememberColumns(fleet.organizationId, 'vehicle', columns);
    return {
      importedCount: matches.filter(({ outcome }) => outcome === 'new').length,
      updatedCount: matches.filter(({ outcome }) => outcome === 'update').length,
    };
  },
  IMPORT_OPTIONS,
);
