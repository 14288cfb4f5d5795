export const placeErrors = {
  coordinates_invalid: 'Enter a latitude and a longitude, like 48.8584, 2.2945.',
};
