import type * as AdminDatabase from '@/dev/emulators/adminDatabase';

// Runs the server's store in the test's process, over the connection that the tests already have.
jest.mock('@/functions/src/common/firestore', () => ({
  firestore: jest.requireActual<typeof AdminDatabase>('../../../dev/emulators/adminDatabase')
    .adminFirestore,
}));

export { mediaStore as serverMediaStore } from '@/functions/src/media/mediaStore';
