import dayjs from 'dayjs';
import { z } from 'zod';
import {
  checkTrip,
  contactSchema,
  DEFAULT_DEADLINE_TIME,
  DEFAULT_PICKUP_TIME,
  getFullAddress,
  getPlateLabel,
  missionRequestSchema,
  placeSchema,
  type Contact,
  type Mission,
  type MissionRequest,
  type Place,
  type Stop,
} from '@/domain';
import type { AppForm } from '@/src/components/ui';
import { formatDateTime, fromLocalTime } from '@/src/formatting/dates';

/** A form's stop before anything is chosen. Its blank texts fail validation. */
export const EMPTY_CONTACT: Contact = { contactName: '', contactPhone: '', contactEmail: null };
const EMPTY_STOP: Stop = {
  ...EMPTY_CONTACT,
  address: '',
  locality: '',
  lat: 0,
  lng: 0,
  precision: 'locality',
};

/** Returns `undefined` while the user has not chosen `place`. */
export function findChosenPlace(place: Place): Place | undefined {
  return place.address === '' ? undefined : place;
}

/**
 * A stop's place and its contact are separate fields, so that two people's edits of one stop merge.
 * `storedDeadline` stays valid after it has passed, so that a late transfer can still be edited.
 */
export function createRequestFormSchema(storedDeadline: number | undefined) {
  return z
    .object({
      ...missionRequestSchema.shape,
      pickup: placeSchema,
      pickupContact: contactSchema,
      drop: placeSchema,
      dropContact: contactSchema,
    })
    .superRefine(checkTrip)
    .refine(({ deadline }) => deadline === storedDeadline || deadline > Date.now(), {
      path: ['deadline'],
      message: 'This deadline has already passed. Choose a later one.',
    })
    .transform(({ pickup, pickupContact, drop, dropContact, ...fields }): MissionRequest => ({
      ...fields,
      pickup: { ...pickup, ...pickupContact },
      drop: { ...drop, ...dropContact },
    }));
}
type RequestFormValues = z.input<ReturnType<typeof createRequestFormSchema>>;
export type RequestFormState = AppForm<RequestFormValues, MissionRequest>;

export interface RequestSectionProps {
  form: RequestFormState;
  /** The client organization whose vehicles and saved places are offered. */
  organizationId: string;
  /** The live mission, for a form that edits one. */
  mission?: Mission;
}

export function splitStop({ contactName, contactPhone, contactEmail, ...place }: Stop) {
  return { place, contact: { contactName, contactPhone, contactEmail } };
}

export function toFormValues(request: MissionRequest): RequestFormValues {
  const { vehicleId, earliestPickup, deadline, clientReference, notes } = request;
  const [pickup, drop] = [splitStop(request.pickup), splitStop(request.drop)];
  return {
    vehicleId,
    pickup: pickup.place,
    pickupContact: pickup.contact,
    drop: drop.place,
    dropContact: drop.contact,
    earliestPickup,
    deadline,
    clientReference: clientReference ?? '',
    notes,
  };
}

const WEEKEND_DAYS = [0, 6];

/** Fills in what `fields` lacks. The times are the office hours of the first weekday after `now`. */
export function createRequest(
  fields: Partial<MissionRequest> = {},
  now = Date.now(),
): MissionRequest {
  let day = dayjs(now).add(1, 'day');
  while (WEEKEND_DAYS.includes(day.day())) day = day.add(1, 'day');
  const date = day.format('YYYY-MM-DD');
  return {
    vehicleId: '',
    pickup: EMPTY_STOP,
    drop: EMPTY_STOP,
    earliestPickup: fromLocalTime(`${date}T${DEFAULT_PICKUP_TIME}`, fields.pickup),
    deadline: fromLocalTime(`${date}T${DEFAULT_DEADLINE_TIME}`, fields.drop),
    clientReference: null,
    notes: '',
    ...fields,
  };
}

/** The times and the client's reference belong to the earlier order, so they are not copied. */
export function createRepeatRequest({ vehicleId, pickup, drop, notes }: Mission): MissionRequest {
  return createRequest({ vehicleId, pickup, drop, notes });
}

/** Continues the order of a closed mission from where its vehicle was left. */
export function createOnwardRequest({
  vehicleId,
  closure,
  drop,
  clientReference,
}: Mission): MissionRequest {
  const pickup = closure ? { ...closure.place, ...EMPTY_CONTACT } : EMPTY_STOP;
  return createRequest({ vehicleId, pickup, drop, clientReference });
}

export function formatContact({ contactName, contactPhone, contactEmail }: Contact): string {
  return [contactName, contactPhone.replaceAll(' ', '\u00a0'), contactEmail]
    .filter(Boolean)
    .join(' · ');
}

export function describeRequest(mission: Mission) {
  return {
    Vehicle: getPlateLabel(mission.vehicle),
    Pickup: getFullAddress(mission.pickup),
    'Pickup contact': formatContact(mission.pickup),
    'Earliest pickup': formatDateTime(mission.earliestPickup, mission.pickup),
    'Drop-off': getFullAddress(mission.drop),
    'Drop-off contact': formatContact(mission.drop),
    Deadline: formatDateTime(mission.deadline, mission.drop),
    Notes: mission.notes,
    'Client reference': mission.clientReference,
  };
}
