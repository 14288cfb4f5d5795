import type { z } from 'zod';
import { statusCallables } from './appVersion';
import { dispatchCallables } from './dispatch/dispatchCallables';
import { errorCallables } from './errors/errorReport';
import { importCallables } from './imports/importCallables';
import { invoiceCallables } from './invoices/invoiceCallables';
import { missionCallables } from './missions/missionCallables';
import { organizationCallables } from './organizations/organizationCallables';
import { placeCallables } from './places/placeCallables';
import { pricingCallables } from './pricing/pricingCallables';
import { vehicleCallables } from './vehicles/vehicleCallables';

/** The request and response schema of every callable function, by function name. */
export const callables = {
  ...dispatchCallables,
  ...errorCallables,
  ...invoiceCallables,
  ...missionCallables,
  ...organizationCallables,
  ...placeCallables,
  ...statusCallables,
  ...pricingCallables,
  ...vehicleCallables,
  ...importCallables,
};

export type CallableName = keyof typeof callables;
export type CallableInput<Name extends CallableName> = z.input<(typeof callables)[Name]['input']>;
export type ParsedCallableInput<Name extends CallableName> = z.output<
  (typeof callables)[Name]['input']
>;
export type CallableOutput<Name extends CallableName> = z.output<
  (typeof callables)[Name]['output']
>;
