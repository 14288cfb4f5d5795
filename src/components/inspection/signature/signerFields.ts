import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain';

/** The props of the signing page's text fields, on the driver's phone and on the client's. */
export const SIGNER_FIELDS = {
  signerName: {
    label: 'Your full name',
    icon: 'person-outline',
    autoCapitalize: 'words',
    autoCorrect: false,
    maxLength: MAX_NAME_LENGTH,
  },
  signerEmail: {
    label: 'Email for a copy (optional)',
    icon: 'mail-outline',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  remarks: {
    label: 'Remarks (optional)',
    icon: 'chatbubble-outline',
    maxLength: MAX_NOTE_LENGTH,
  },
} as const;
