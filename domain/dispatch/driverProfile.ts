import { z } from 'zod';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  revisionFieldsSchema,
} from '../common';
import { coordinatesSchema } from '../places/coordinates';

export const MAX_ABSENCE_COUNT = 100;

/** Both dates are days off. */
export const absenceSchema = z
  .object({ firstDate: calendarDateSchema, lastDate: calendarDateSchema })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'The last day can’t be before the first.',
  });
export type Absence = z.infer<typeof absenceSchema>;

export const driverDetailsSchema = z.object({
  homeTown: coordinatesSchema
    .extend({ name: createRequiredTextSchema('Enter the town.') })
    .nullable(),
  /** As `Date.getDay` numbers them: 0 is Sunday. */
  weekdaysOff: z.array(z.int().min(0).max(6)).max(7),
  absences: z.array(absenceSchema).max(MAX_ABSENCE_COUNT, 'Remove some past days off first.'),
  licenceNumber: createOptionalTextSchema(),
  /** The last day on which the licence is valid. */
  licenceExpiryDate: calendarDateSchema.nullable(),
});
export type DriverDetails = z.infer<typeof driverDetailsSchema>;

export const EMPTY_DRIVER_DETAILS: DriverDetails = {
  homeTown: null,
  weekdaysOff: [],
  absences: [],
  licenceNumber: null,
  licenceExpiryDate: null,
};

/** Its id is the id of the driver's membership. It exists once someone has saved it. */
export const driverProfileSchema = revisionFieldsSchema.extend({
  ...driverDetailsSchema.shape,
  id: idSchema,
  logisticsOrgId: idSchema,
  driverId: idSchema,
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;

export type AbsenceReason = 'licence_expired' | 'day_off';

/** Returns why the driver cannot work on the calendar date `date`, or `null`. */
export function getAbsenceReason(details: DriverDetails, date: string): AbsenceReason | null {
  const { licenceExpiryDate, weekdaysOff, absences } = details;
  if (licenceExpiryDate !== null && licenceExpiryDate < date) return 'licence_expired';
  const isDayOff =
    weekdaysOff.includes(new Date(date).getUTCDay()) ||
    absences.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate);
  return isDayOff ? 'day_off' : null;
}
