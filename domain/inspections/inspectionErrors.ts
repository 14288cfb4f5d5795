export const inspectionErrors = {
  inspection_incomplete:
    'The inspection needs all 8 angles, the dashboard photo, the odometer and the fuel level.',
  odometer_required: 'Enter the odometer reading.',
  odometer_invalid: 'Enter the odometer reading as a number, like 50000.',
  odometer_has_decimals: 'Enter the reading without decimals.',
  odometer_too_large: 'That odometer reading has too many digits.',
  odometer_below_departure: 'The arrival odometer can’t be lower than the departure reading.',
  statement_changed: 'The record changed while you were signing. Check it again, then confirm.',
  signatures_missing: 'Both the driver and the recipient must sign first.',
};
