import { DEFAULT_PAYMENT_TERM_DAYS, type BillingSettings, type Organization } from '@/domain';
import {
  PartyFields,
  PaymentTermField,
  VatFields,
  VatRateField,
} from '@/src/components/invoice/billing/billingFields';
import { useBillingForm, type BillingForm } from '@/src/components/invoice/billing/useBillingForm';
import { FormScreen, FormTextField, QueryScreen, Section } from '@/src/components/ui';
import { useDocument, useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryBillingSettings } from '@/src/store/queries/invoiceQueries';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

const TITLE = 'Billing details';

function CompanyFields({ form, name }: { form: BillingForm; name: string }) {
  return (
    <>
      <PartyFields
        form={form}
        organizationName={name}
        emailHint="Printed on invoices, for your clients’ questions."
      />
      <Section title="VAT and payment">
        <VatRateField form={form} hint="For every client that has no rate of its own." />
        <PaymentTermField form={form} hint={`Leave empty for ${DEFAULT_PAYMENT_TERM_DAYS} days.`} />
        <FormTextField
          form={form}
          name="iban"
          label="IBAN"
          icon="card-outline"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="legalMentions"
          label="Legal mentions"
          placeholder="Company registration, late payment interest"
          hint="Printed under the total."
          multiline
        />
      </Section>
    </>
  );
}

function ClientFields({ form, name }: { form: BillingForm; name: string }) {
  return (
    <>
      <PartyFields
        form={form}
        organizationName={name}
        emailHint="Invoices and reminders go here. Leave empty to email the client’s admins."
      />
      <Section title="VAT and payment">
        <VatFields form={form} rateHint="Leave empty for your company’s rate." />
        <PaymentTermField form={form} hint="Leave empty for your company’s terms." />
      </Section>
    </>
  );
}

interface BillingSettingsFormProps {
  organization: Organization;
  settings: BillingSettings | undefined;
}

function BillingSettingsForm({ organization, settings }: BillingSettingsFormProps) {
  const closeScreen = useCloseScreen();
  const { id: partyId, kind, name } = organization;
  const partyKind = kind === 'logistics' ? 'company' : 'client';
  const form = useBillingForm({ partyKind, partyId, settings, organization, onSaved: closeScreen });
  const Fields = partyKind === 'company' ? CompanyFields : ClientFields;
  return (
    <FormScreen title={TITLE} subtitle={name} form={form} submitLabel="Save" hasErrorSummary>
      <Fields form={form} name={name} />
    </FormScreen>
  );
}

export function BillingSettingsScreen({ route }: ScreenProps<'BillingSettings'>) {
  const { organizationId } = route.params;
  const { logisticsOrgId } = useActiveRole().membership;
  const result = combineResults({
    organization: useDocument(queryOrganization(organizationId)),
    settings: useDocuments(queryBillingSettings(logisticsOrgId, organizationId)),
  });
  return (
    <QueryScreen title={TITLE} subject="the billing details" result={result}>
      {({ organization, settings }) => (
        <BillingSettingsForm organization={organization} settings={settings[0]} />
      )}
    </QueryScreen>
  );
}
