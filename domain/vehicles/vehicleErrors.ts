export const vehicleErrors = {
  vehicle_archived: 'That vehicle is archived. Choose another one.',
};
