export const vehicleErrors = {
  vehicle_archived: 'That vehicle is archived. Choose another one.',
  vehicle_duplicate: 'This vehicle is already in one of your fleets.',
  vehicle_duplicate_archived: 'This vehicle is in your archive. An admin can restore it.',
  vin_length: 'A VIN has exactly 17 letters and digits.',
  vin_characters: 'A VIN never contains I, O or Q. Check for a 1 or a 0.',
  fleet_name_taken: 'You already have a fleet with this name.',
  fleet_limit: 'You can’t add any more fleets. Delete one first.',
  fleet_not_empty: 'Move this fleet’s vehicles, archived ones too, to another fleet first.',
  import_file_too_large: 'This file is larger than 2 MB. Split it and import each part.',
};
