export const syncErrors = {
  storage_failed: 'This phone couldn’t save your work. Free up some storage and try again.',
  file_missing: 'The photo file is no longer on this phone.',
};
