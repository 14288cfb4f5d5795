import { markDuplicates } from '../../../domain';
import { requireAdminOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { requireDocument } from '../common/firestore';
import { listVehicleIdentities } from './listVehicleIdentities';

export const previewVehicleImport = defineCallable(
  'previewVehicleImport',
  async ({ organizationId, fileName, contentBase64 }, { userId }) => {
    await requireAdminOrDispatcher(await requireDocument('organizations', organizationId), userId);

    // Loaded here, so that other functions start without the spreadsheet libraries.
    const { parseVehicleFile } = await import('./parseVehicleFile');
    const { vehicles, errors } = await parseVehicleFile(
      Buffer.from(contentBase64, 'base64'),
      fileName,
    );
    if (vehicles.length === 0) return { rows: [], errors };
    return { rows: markDuplicates(vehicles, await listVehicleIdentities(organizationId)), errors };
  },
  { memory: '1GiB', concurrency: 4 },
);
