export const mediaErrors = {
  media_too_large: 'This photo is too large to upload.',
  media_type_invalid: 'This file isn’t a readable photo.',
  media_conflict: 'A different photo has already been uploaded for this record.',
  media_locked: 'This photo is part of a locked record and can’t be removed.',
};
