export { deleteAccount, finishAccountDeletion } from './deleteAccount';
export { updateProfileCopies } from './updateProfileCopies';
