export { deleteAccount } from './deleteAccount';
export { updateProfileCopies } from './updateProfileCopies';
