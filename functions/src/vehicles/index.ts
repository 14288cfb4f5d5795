export { deleteFleet } from './deleteFleet';
export { importVehicles } from './importVehicles';
export { previewVehicleImport } from './previewVehicleImport';
export { saveFleet } from './saveFleet';
export { saveVehicle } from './saveVehicle';
export { setVehicleArchived } from './setVehicleArchived';
