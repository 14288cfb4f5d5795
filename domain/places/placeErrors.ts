export const placeErrors = {
  coordinates_invalid: 'Enter a latitude and a longitude, like 48.8584, 2.2945.',
  coordinates_incomplete: 'That’s only one number. Add the longitude, like 48.8584, 2.2945.',
  latitude_out_of_range: 'The latitude comes first, and must be between −90 and 90.',
  longitude_out_of_range: 'The longitude must be between −180 and 180.',
  map_link_shortened:
    'A short link doesn’t contain the position. Open it, then paste the coordinates or the full link from your browser.',
  map_link_without_position:
    'This link doesn’t contain a position. Press and hold the place in your maps app, then paste its coordinates.',
  saved_place_limit: 'You can’t save any more places. Delete one first.',
};
