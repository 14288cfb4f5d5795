export { deleteFleet, saveFleet } from './fleets';
export { importVehicles, previewVehicleImport } from './vehicleImport';
export { saveVehicle, setVehicleArchived } from './vehicleEditing';
