export const LONG_TEXT = {
  person: 'Maximiliane-Joséphine van der Westhuizen-Wojciechowska',
  organization: 'Société Européenne de Location de Véhicules Utilitaires et Particuliers du Nord',
  address:
    'Bâtiment C, Parc d’activités de la Haute Borne, 1280 avenue du Maréchal de Lattre de Tassigny',
  locality: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson',
  make: 'Mercedes-Benz',
  model: 'Sprinter 319 CDI L3H2 Tourer Select 4MATIC',
  plate: 'WOB-ZK 29547 E',
  note: 'Ring at the side gate after 18:00 and ask for the night porter. The car is on level −3, behind the second barrier, and the ticket is in the glovebox.',
};
