import { type z } from 'zod';
import {
  BILLING_COUNTRY_NAMES,
  billingFieldsSchema,
  createParsedTextSchema,
  formatIban,
  parsePaymentTermDays,
  parseVatNumber,
  parseVatRate,
  type BillingSettings,
  type Organization,
} from '@/domain';
import { useEditForm, useOverlays, type DocumentDescription } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useActiveRole } from '@/src/hooks/useSession';

const baseSchema = billingFieldsSchema.extend({
  vatRatePercent: createParsedTextSchema(parseVatRate),
  paymentTermDays: createParsedTextSchema(parsePaymentTermDays),
});

const FORM_SCHEMAS = {
  company: baseSchema
    .refine(({ countryCode }) => countryCode !== null, {
      path: ['countryCode'],
      message: 'Choose a country.',
    })
    .refine(({ taxId }) => taxId !== null, { path: ['taxId'], message: 'Enter your VAT number.' })
    .refine(({ vatRatePercent }) => vatRatePercent !== null, {
      path: ['vatRatePercent'],
      message: 'Enter your VAT rate, or 0 if you charge none.',
    }),
  client: baseSchema.refine(({ isReverseCharge, taxId }) => !isReverseCharge || taxId !== null, {
    path: ['taxId'],
    message: 'Reverse charge needs the client’s VAT number.',
  }),
  driver: baseSchema,
};

/** Until settings are saved, the form starts from the details of `organization`. */
function toFormValues(
  settings: BillingSettings | undefined,
  organization: Organization | undefined,
): z.input<typeof baseSchema> {
  const taxId = settings?.taxId ?? organization?.taxId ?? null;
  return {
    legalName: settings?.legalName ?? '',
    address: settings?.address ?? organization?.address ?? '',
    countryCode: settings?.countryCode ?? parseVatNumber(taxId)?.countryCode ?? null,
    taxId: taxId ?? '',
    email: settings?.email ?? '',
    vatRatePercent: String(settings?.vatRatePercent ?? ''),
    isReverseCharge: settings?.isReverseCharge ?? false,
    paymentTermDays: String(settings?.paymentTermDays ?? ''),
    iban: formatIban(settings?.iban ?? ''),
    legalMentions: settings?.legalMentions ?? '',
  };
}

function describeSettings(settings: Partial<BillingSettings>): DocumentDescription {
  const { countryCode, vatRatePercent, paymentTermDays } = settings;
  return {
    'Legal name': settings.legalName ?? null,
    Address: settings.address ?? null,
    Country: BILLING_COUNTRY_NAMES[countryCode ?? ''] ?? null,
    'VAT number': settings.taxId ?? null,
    'Billing email': settings.email ?? null,
    'VAT rate': vatRatePercent?.toString() ?? null,
    'Reverse charge': settings.isReverseCharge ? 'On' : 'Off',
    'Days to pay': paymentTermDays?.toString() ?? null,
    IBAN: settings.iban ?? null,
    'Legal mentions': settings.legalMentions ?? null,
  };
}

/** Stands for settings that were never saved, so that a colleague's first save shows as a change. */
const UNSAVED_SETTINGS = { revision: 0, lastEdit: null };

interface BillingFormOptions {
  partyKind: keyof typeof FORM_SCHEMAS;
  partyId: string;
  settings: BillingSettings | undefined;
  organization?: Organization;
  onSaved: () => void;
}

export function useBillingForm({
  partyKind,
  partyId,
  settings,
  organization,
  onSaved,
}: BillingFormOptions) {
  const { logisticsOrgId } = useActiveRole().membership;
  const { showSuccess } = useOverlays();
  const saveBillingSettings = useCallable('saveBillingSettings');
  return useEditForm({
    schema: FORM_SCHEMAS[partyKind],
    document: settings ?? UNSAVED_SETTINGS,
    defaultValues: toFormValues(settings, organization),
    describeDocument: describeSettings,
    onSubmit: async (fields, command) => {
      await saveBillingSettings({ logisticsOrgId, partyId, ...fields, ...command });
      onSaved();
      showSuccess('Billing details saved');
    },
  });
}
export type BillingForm = ReturnType<typeof useBillingForm>;
