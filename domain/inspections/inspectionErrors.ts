export const inspectionErrors = {
  inspection_incomplete:
    'The inspection needs all 8 angles, the dashboard photo, the odometer and the fuel level.',
  odometer_below_departure: 'The arrival odometer can’t be lower than the departure reading.',
  signatures_missing: 'Both the driver and the recipient must sign first.',
};
