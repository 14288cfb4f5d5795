export const missionErrors = {
  mission_cancelled: 'This mission was cancelled.',
  mission_completed: 'This mission is already completed.',
  mission_reassigned: 'This mission is no longer assigned to you.',
  assignment_changed:
    'Someone else has just changed this mission’s driver. Check it and try again.',
  status_changed: 'This mission has moved on, so that’s no longer possible.',
  driver_unavailable: 'That driver is no longer a member of your organization.',
  driver_already_assigned: 'That driver already has this mission. Choose another one.',
  inspection_not_locked: 'This inspection isn’t finished, so the driver can still fix the reading.',
  odometer_above_arrival: 'The departure odometer can’t be higher than the arrival reading.',
  photos_not_pending: 'These photos are no longer waiting to upload.',
  delivery_already_signed: 'Someone has already signed for this delivery.',
  report_not_ready: 'The condition report is available once the departure inspection is done.',
  uploads_pending: 'Photos are still uploading. The mission completes once they’re in.',
};
