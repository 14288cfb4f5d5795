export { deleteFleet, saveFleet } from './fleets';
export { saveVehicle, setVehicleArchived } from './vehicleEditing';
