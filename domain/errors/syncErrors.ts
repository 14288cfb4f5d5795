export const syncErrors = {
  storage_failed: 'This phone couldn’t save your work. Free up some storage and try again.',
  resize_failed: 'This phone couldn’t prepare the photo. Free up some storage and try again.',
  file_missing: 'The photo file is no longer on this phone. Discard it and take the photo again.',
  locked_file_missing:
    'The photo file is no longer on this phone. Ask dispatch to mark the photo as failed.',
  upload_missing:
    'One of this mission’s photos never arrived and isn’t on this phone. Ask dispatch to mark it as failed.',
  change_unread: 'This mission has changed. Read the change at the top and tap “Got it” first.',
  record_inspection_locked: 'That inspection is already completed, so it can’t be changed.',
  record_expense_locked: 'That mission is already completed, so its expenses are locked.',
  record_invoiced: 'That expense is already on an invoice, so it can’t be changed.',
  record_reviewed: 'Dispatch has already reviewed that expense, so it can’t be changed.',
  record_outdated: 'This was changed on another phone. Retry to keep this phone’s version.',
};
