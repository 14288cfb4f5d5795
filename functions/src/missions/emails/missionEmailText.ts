import {
  CLOSURE_OUTCOME_LABELS,
  getFullAddress,
  getTimeZone,
  getVehicleName,
  isReportAvailable,
  MISSION_STATUS_LABELS,
  type ConditionStatement,
  type Mission,
  type MissionStatus,
  type StatusChange,
} from '@/domain';
import { formatDateTime } from '@/functions/src/common/formatDateTime';
import type { EmailContentInput, NotificationInput } from '@/functions/src/email/notification';

export interface MissionEmail
  extends EmailContentInput, Pick<NotificationInput, 'event' | 'attachments' | 'excludedUserId'> {
  /** Starts the subject. It defaults to `heading`. */
  subjectPrefix?: string;
}

export type DriverEmailEvent =
  'driver_assigned' | 'driver_replaced' | 'driver_cancelled' | 'driver_closed';

interface Wording {
  heading: string;
  getSummary: (mission: Mission) => string;
}

function describeClosure({ closure }: Mission): string {
  if (!closure) return 'Dispatch has ended this transfer.';
  const { outcome, reason, place } = closure;
  return `${CLOSURE_OUTCOME_LABELS[outcome]}: ${reason}\nThe vehicle is at ${getFullAddress(place)}.`;
}

const CLIENT_WORDING: Record<MissionStatus, Wording> = {
  requested: {
    heading: 'Your transfer is waiting for a driver',
    getSummary: ({ logisticsOrgName, statusHistory }) =>
      statusHistory.length > 1
        ? `The assigned driver is no longer available. ${logisticsOrgName} is finding another one.`
        : `${logisticsOrgName} has received the request and will assign a driver.`,
  },
  assigned: {
    heading: 'A driver has been assigned',
    getSummary: ({ logisticsOrgName, driverName }) =>
      `${logisticsOrgName} has asked ${driverName} to drive this transfer.`,
  },
  accepted: {
    heading: 'Your driver has confirmed',
    getSummary: ({ driverName, pickup }) =>
      `${driverName} will collect the vehicle in ${pickup.locality}. Please have the keys ready.`,
  },
  picked_up: {
    heading: 'Your vehicle has been picked up',
    getSummary: ({ driverName, pickup }) =>
      `${driverName} has inspected the vehicle in ${pickup.locality}. You can review the photos in the app.`,
  },
  in_transit: {
    heading: 'Your vehicle is on its way',
    getSummary: ({ driverName, drop }) =>
      `${driverName} is driving to ${drop.locality}. You can follow the trip live in the app.`,
  },
  delivered: {
    heading: 'Your vehicle has arrived',
    getSummary: ({ driverName, drop }) =>
      `${driverName} has inspected the vehicle in ${drop.locality}. If nobody is there to sign, you can review its condition and sign in the app.`,
  },
  completed: {
    heading: 'Your transfer is complete',
    getSummary: () =>
      'The driver and the recipient have both signed. The condition report is attached, with the photos from both inspections.',
  },
  closed: { heading: 'Your transfer has ended', getSummary: describeClosure },
  cancelled: {
    heading: 'Your transfer was cancelled',
    getSummary: () => 'Nobody will collect the vehicle. You can request a new transfer in the app.',
  },
};

const DRIVER_WORDING: Record<DriverEmailEvent, Wording> = {
  driver_assigned: {
    heading: 'New mission',
    getSummary: ({ logisticsOrgName, status }) =>
      status === 'assigned'
        ? `${logisticsOrgName} has a transfer for you. Open the app to accept or decline it.`
        : `${logisticsOrgName} has handed you a transfer that is already under way. Ask dispatch where the vehicle is, then continue in the app.`,
  },
  driver_replaced: {
    heading: 'Mission reassigned',
    getSummary: ({ logisticsOrgName }) =>
      `${logisticsOrgName} has given this transfer to another driver. Your photos and expenses are kept. If you have the vehicle or its keys, call dispatch.`,
  },
  driver_closed: { heading: 'Mission ended by dispatch', getSummary: describeClosure },
  driver_cancelled: {
    heading: 'Mission cancelled',
    getSummary: () => 'Don’t collect this vehicle. If you already have it, call dispatch.',
  },
};

function getText(event: string, wording: Wording, mission: Mission): MissionEmail {
  return { event, heading: wording.heading, paragraphs: [wording.getSummary(mission)] };
}

/** `previous` is the mission before the change, which may also have replaced its driver. */
export function getClientEmailText(mission: Mission, previous?: Mission): MissionEmail {
  const { status, driverId, endedAt } = mission;
  const text = getText(status, CLIENT_WORDING[status], mission);
  const isDriverReplaced = previous?.driverId && driverId && previous.driverId !== driverId;
  const hasReport = endedAt !== null && isReportAvailable(mission);
  return {
    ...text,
    paragraphs: isDriverReplaced
      ? [`${previous.driverName} is no longer your driver.`, ...text.paragraphs]
      : text.paragraphs,
    subjectPrefix: MISSION_STATUS_LABELS[status],
    attachments: hasReport ? ['condition_report'] : [],
  };
}

/** Adds everything that was recorded. It reassures only if `statement` has no finding. */
export function addConditionStatement(
  email: MissionEmail,
  statement: ConditionStatement,
): MissionEmail {
  const { findings, lines, remarks } = statement;
  const verdict =
    findings.length === 0 ? 'No loss or remark was recorded.' : 'Please check what was recorded:';
  const remarkLines = remarks.map(({ authorName, text }) => ({
    label: `Remarks from ${authorName}`,
    value: text,
  }));
  return {
    ...email,
    paragraphs: [...email.paragraphs, verdict],
    warnings: findings.map(({ text }) => text),
    details: [...remarkLines, ...lines],
  };
}

export function getRestoreText({ driverName, status }: Mission): MissionEmail {
  return {
    event: status,
    heading: 'Your transfer goes ahead',
    paragraphs: [
      `${driverName} had already collected the vehicle, without signal, when this transfer was changed. It continues with them, as they last saw it.`,
    ],
  };
}

export function getTrackingText(mission: Mission, url: string): MissionEmail {
  const { clientOrgName, deadline, drop, logisticsOrgName, pickup, vehicle } = mission;
  return {
    event: 'tracking_link',
    heading: 'A car is on its way to you',
    paragraphs: [
      `${logisticsOrgName} has picked up a ${getVehicleName(vehicle)} in ${pickup.locality} for ${clientOrgName}, who named you as the contact in ${drop.locality}.`,
      'You need no account to follow it.',
    ],
    action: { label: 'Follow the transfer', url },
    details: [{ label: 'Due by', value: formatDateTime(deadline, getTimeZone(drop)) }],
  };
}

export function getDriverEmailText(event: DriverEmailEvent, mission: Mission): MissionEmail {
  return getText(event, DRIVER_WORDING[event], mission);
}

export function getDriverChangeText({ logisticsOrgName, driverName }: Mission): MissionEmail {
  return {
    event: 'driver_changed',
    heading: 'Your driver has changed',
    subjectPrefix: 'New driver',
    paragraphs: [`${logisticsOrgName} has given this transfer to ${driverName}.`],
  };
}

export function getNewRequestText({ clientOrgName }: Mission): MissionEmail {
  return {
    event: 'new_request',
    heading: 'New request',
    paragraphs: [`${clientOrgName} has requested a transfer. It needs a driver.`],
  };
}

export function getCancellationText({ actorName }: StatusChange): MissionEmail {
  return {
    event: 'cancellation_alert',
    heading: 'Transfer cancelled',
    paragraphs: [`${actorName} has cancelled this transfer.`],
  };
}

export function getLossText({ driverName, drop }: Mission): MissionEmail {
  return {
    event: 'loss_alert',
    heading: 'Damage or loss at delivery',
    paragraphs: [`${driverName} has inspected the vehicle in ${drop.locality}.`],
  };
}
