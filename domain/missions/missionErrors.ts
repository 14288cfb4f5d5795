export const missionErrors = {
  mission_cancelled: 'This mission was cancelled.',
  mission_completed: 'This mission is already completed.',
  mission_reassigned: 'This mission is no longer assigned to you.',
  assignment_changed:
    'Someone else has just changed this mission’s driver. Check it and try again.',
  status_changed: 'This mission has moved on, so that’s no longer possible.',
  driver_unavailable: 'That driver is no longer a member of your organization.',
  uploads_pending: 'Photos are still uploading. The mission completes once they’re in.',
};
