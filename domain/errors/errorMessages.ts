import { z } from 'zod';
import { commonErrors } from '../common/commonErrors';
import { inspectionErrors } from '../inspections/inspectionErrors';
import { invoiceErrors } from '../invoices/invoiceErrors';
import { mediaErrors } from '../media/mediaErrors';
import { missionErrors } from '../missions/missionErrors';
import { organizationErrors } from '../organizations/organizationErrors';
import { placeErrors } from '../places/placeErrors';
import { pricingErrors } from '../pricing/pricingErrors';
import { vehicleErrors } from '../vehicles/vehicleErrors';
import { syncErrors } from './syncErrors';

const errorMessages = {
  ...commonErrors,
  ...inspectionErrors,
  ...invoiceErrors,
  ...mediaErrors,
  ...missionErrors,
  ...organizationErrors,
  ...placeErrors,
  ...pricingErrors,
  ...syncErrors,
  ...vehicleErrors,
};

export type ErrorCode = keyof typeof errorMessages;

export const errorCodeSchema = z.custom<ErrorCode>(
  (value) => typeof value === 'string' && Object.hasOwn(errorMessages, value),
);

/** Returns the text that the user sees for `code`. */
export function getErrorMessage(code: ErrorCode): string {
  return errorMessages[code];
}
