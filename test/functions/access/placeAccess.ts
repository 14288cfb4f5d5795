import type { placeCallables } from '@/domain/places/placeCallables';
import { buildCompanyPlace, storeSavedPlace } from '@/test/support/emulator/storeSavedPlace';
import { CLIENT_ORG_USERS, type AccessTable } from './accessCase';

export const PLACE_ACCESS: AccessTable<typeof placeCallables> = {
  savePlace: [
    {
      subject: 'for a client',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: ({ company }) => buildCompanyPlace(company),
    },
  ],
  deletePlace: [
    {
      subject: 'for a client’s place',
      allowed: CLIENT_ORG_USERS,
      arrangeInput: async ({ company }) => ({ placeId: (await storeSavedPlace(company)).id }),
    },
  ],
};
