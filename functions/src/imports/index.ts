export { importTransfers, previewTransferImport } from './transferImport';
export { importVehicles, previewVehicleImport } from './vehicleImport';
