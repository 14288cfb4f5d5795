export { deleteFleet, saveFleet } from './fleets';
export { saveVehicle, setVehicleArchived } from './vehicleEditing';
export { refreshVehicle, refreshVehicles } from './refreshVehicle';
