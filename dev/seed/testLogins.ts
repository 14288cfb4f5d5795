export const TEST_LOGIN_PASSWORD = 'keyroute-dev';

export interface TestLogin {
  id: string;
  email: string;
  fullName: string;
  phone: string | null;
  description: string;
}

export const TEST_LOGINS = {
  elise: {
    id: 'user-elise',
    email: 'elise@belvoie.example',
    fullName: 'Élise Marchand',
    phone: '+33 6 39 98 12 40',
    description: 'Client, Belvoie Rental',
  },
  nadia: {
    id: 'user-nadia',
    email: 'nadia@nordvia.example',
    fullName: 'Nadia Benali',
    phone: '+33 6 39 98 27 15',
    description: 'Dispatcher, Nordvia Transfers',
  },
  tomas: {
    id: 'user-tomas',
    email: 'tomas@nordvia.example',
    fullName: 'Tomas Verbeke',
    phone: '+32 470 00 21 84',
    description: 'Driver with an offer and invoices',
  },
  jonas: {
    id: 'user-jonas',
    email: 'jonas@nordvia.example',
    fullName: 'Jonas Reuter',
    phone: '+49 171 3920042',
    description: 'Driver with a mission in transit',
  },
  sanne: {
    id: 'user-sanne',
    email: 'sanne@nordvia.example',
    fullName: 'Sanne Kuiper',
    phone: '+31 6 0000 4718',
    description: 'Driver waiting for a signature',
  },
  matteo: {
    id: 'user-matteo',
    email: 'matteo@nordvia.example',
    fullName: 'Matteo Bellini',
    phone: '+33 6 39 98 63 09',
    description: 'Driver who reported a problem',
  },
  ines: {
    id: 'user-ines',
    email: 'ines@nordvia.example',
    fullName: 'Inès Carpentier',
    phone: '+33 6 39 98 55 72',
    description: 'Driver whose trip advances by itself',
  },
  hugo: {
    id: 'user-hugo',
    email: 'hugo@delcourt.example',
    fullName: 'Hugo Delcourt',
    phone: '+32 470 00 36 90',
    description: 'Client, Delcourt Motors',
  },
  katrin: {
    id: 'user-katrin',
    email: 'katrin@rheinlauf.example',
    fullName: 'Katrin Vogel',
    phone: '+49 171 3920077',
    description: 'Dispatcher and driver, Rheinlauf',
  },
  robin: {
    id: 'user-robin',
    email: 'robin@mail.example',
    fullName: 'Robin Aerts',
    phone: null,
    description: 'New user with an invite in the inbox',
  },
} satisfies Record<string, TestLogin>;
