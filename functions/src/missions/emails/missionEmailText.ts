import {
  getRouteName,
  getVehicleName,
  MISSION_STATUS_LABELS,
  type Mission,
  type MissionStatus,
} from '@/domain';
import { formatDateTime } from '@/functions/src/common/formatDateTime';
import type { EmailContent, OutgoingEmail } from '@/functions/src/email/queueEmail';

export type EmailText = Pick<OutgoingEmail, 'event' | 'subject' | 'content'>;

export type DriverEmailEvent =
  'driver_assigned' | 'driver_replaced' | 'driver_cancelled' | 'request_edited';

interface Wording {
  heading: string;
  getSummary: (mission: Mission) => string;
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
      `${driverName} has inspected the vehicle in ${pickup.locality}. You can review the photos in Keyroute.`,
  },
  in_transit: {
    heading: 'Your vehicle is on its way',
    getSummary: ({ driverName, drop }) =>
      `${driverName} is driving to ${drop.locality}. You can follow the trip live in Keyroute.`,
  },
  delivered: {
    heading: 'Your vehicle has arrived',
    getSummary: ({ driverName, drop }) =>
      `${driverName} has inspected the vehicle in ${drop.locality}. If nobody is there to sign, you can review its condition and sign in Keyroute.`,
  },
  completed: {
    heading: 'Your transfer is complete',
    getSummary: () =>
      'The driver and the recipient have both signed. The condition report is attached, with the photos from both inspections.',
  },
  cancelled: {
    heading: 'Your transfer was cancelled',
    getSummary: () =>
      'Nobody will collect the vehicle. You can request a new transfer in Keyroute.',
  },
};

const DRIVER_WORDING: Record<DriverEmailEvent, Wording> = {
  driver_assigned: {
    heading: 'New mission',
    getSummary: ({ logisticsOrgName, status }) =>
      status === 'assigned'
        ? `${logisticsOrgName} has a transfer for you. Open Keyroute to accept or decline it.`
        : `${logisticsOrgName} has handed you a transfer that is already under way. Ask dispatch where the vehicle is, then continue in Keyroute.`,
  },
  driver_replaced: {
    heading: 'Mission reassigned',
    getSummary: ({ logisticsOrgName }) =>
      `${logisticsOrgName} has given this transfer to another driver. Your photos and expenses are kept. If you have the vehicle or its keys, call dispatch.`,
  },
  driver_cancelled: {
    heading: 'Mission cancelled',
    getSummary: () => 'Don’t collect this vehicle. If you already have it, call dispatch.',
  },
  request_edited: {
    heading: 'Mission changed',
    getSummary: () => 'The details of this transfer have changed. Check them before you set off.',
  },
};

function getDetails(mission: Mission, timeZone: string): EmailContent['details'] {
  const valuesByLabel = {
    Reference: mission.reference,
    'Client reference': mission.clientReference,
    Vehicle: getVehicleName(mission.vehicle),
    Plate: mission.vehicle.plate,
    Pickup: mission.pickup.address,
    'Earliest pickup': formatDateTime(mission.earliestPickup, timeZone),
    'Drop-off': mission.drop.address,
    Deadline: formatDateTime(mission.deadline, timeZone),
    'Reason for cancelling': mission.cancelReason,
    Dispatch: mission.dispatchPhone,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));
}

function getSubject(title: string, mission: Mission): string {
  return `${title}: ${mission.reference} · ${mission.vehicle.plate} · ${getRouteName(mission)}`;
}

function getContent(wording: Wording, mission: Mission, timeZone: string): EmailContent {
  return {
    heading: wording.heading,
    paragraphs: [wording.getSummary(mission)],
    highlight: null,
    details: getDetails(mission, timeZone),
  };
}

export function getClientEmailText(mission: Mission, timeZone: string): EmailText {
  return {
    event: mission.status,
    subject: getSubject(MISSION_STATUS_LABELS[mission.status], mission),
    content: getContent(CLIENT_WORDING[mission.status], mission, timeZone),
  };
}

export function getDriverEmailText(
  event: DriverEmailEvent,
  mission: Mission,
  timeZone: string,
): EmailText {
  const wording = DRIVER_WORDING[event];
  return {
    event,
    subject: getSubject(wording.heading, mission),
    content: getContent(wording, mission, timeZone),
  };
}
