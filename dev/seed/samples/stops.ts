import type { Stop } from '@/domain';

function buildStop(
  [street, locality]: [string, string],
  [lat, lng]: [number, number],
  [contactName, contactPhone]: [string, string],
): Stop {
  const address = `${street}, ${locality}`;
  return {
    address,
    locality,
    lat,
    lng,
    precision: 'exact',
    contactName,
    contactPhone,
    contactEmail: null,
  };
}

export const STOPS = {
  lille: buildStop(
    ['18 rue des Tisserands', 'Lille'],
    [50.6292, 3.0573],
    ['Marc Delorme', '+33 6 39 98 41 07'],
  ),
  antwerp: buildStop(
    ['Zeilmakerskaai 42', 'Antwerp'],
    [51.2294, 4.4125],
    ['Lotte Claes', '+32 470 00 18 26'],
  ),
  brussels: buildStop(
    ['Quai des Charrons 11', 'Brussels'],
    [50.8571, 4.3467],
    ['Sophie Lambert', '+32 470 00 52 31'],
  ),
  zaventem: buildStop(
    ['Airport car park P3', 'Zaventem'],
    [50.8966, 4.48],
    ['Mila Peeters', '+32 470 00 91 07'],
  ),
  ghent: buildStop(
    ['Weverskaai 8', 'Ghent'],
    [51.0465, 3.7389],
    ['Joris Maes', '+32 470 00 73 44'],
  ),
  bruges: buildStop(
    ['Kantwerkerslaan 120', 'Bruges'],
    [51.1972, 3.2172],
    ['Karel Devos', '+32 470 00 65 12'],
  ),
  liege: buildStop(
    ['Rue des Fondeurs 64', 'Liège'],
    [50.6412, 5.5718],
    ['Manon Gilles', '+32 470 00 29 58'],
  ),
  rotterdam: buildStop(
    ['Kraanmeesterkade 17', 'Rotterdam'],
    [51.9054, 4.4928],
    ['Thomas de Wit', '+31 6 0000 8253'],
  ),
  reims: buildStop(
    ['5 allée des Tonneliers', 'Reims'],
    [49.2583, 4.0317],
    ['Julie Perrin', '+33 6 39 98 70 33'],
  ),
  amiens: buildStop(
    ['26 rue des Maraîchers', 'Amiens'],
    [49.8942, 2.2957],
    ['Louis Caron', '+33 6 39 98 08 91'],
  ),
  cologne: buildStop(
    ['Seilerhof 14', 'Cologne'],
    [50.9375, 6.9503],
    ['Klaus Brandt', '+49 171 3920015'],
  ),
  frankfurt: buildStop(
    ['Am Flößerufer 2', 'Frankfurt'],
    [50.1035, 8.6529],
    ['Lena Hartmann', '+49 171 3920063'],
  ),
  basel: buildStop(
    ['Färbergasse 23', 'Basel'],
    [47.5716, 7.5926],
    ['Simon Keller', '+41 79 000 46 20'],
  ),
};
