import type { ReactNode } from 'react';
import type { z } from 'zod';
import type { OrganizationDetails, organizationDetailsSchema, OrganizationKind } from '@/domain';
import {
  FormTextField,
  PhoneField,
  TextField,
  type AppForm,
  type TextFieldProps,
} from '@/src/components/ui';
import { RegionFields } from './RegionFields';

export type OrganizationForm = AppForm<
  z.input<typeof organizationDetailsSchema>,
  OrganizationDetails
>;

export const EMPTY_ORGANIZATION_FIELDS = { name: '', phone: '', address: '', taxId: '' };

export function TaxIdField(props: TextFieldProps) {
  return (
    <TextField
      icon="document-text-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}

interface OrganizationFieldsProps {
  form: OrganizationForm;
  kind: OrganizationKind;
  /** Shown under the name, before the optional fields. */
  children?: ReactNode;
}

export function OrganizationFields({ form, kind, children }: OrganizationFieldsProps) {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        label="Company name"
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      {children}
      <FormTextField
        form={form}
        name="phone"
        nextName="address"
        label="Phone (optional)"
        hint={kind === 'logistics' ? 'The number your drivers call for help.' : undefined}
        Field={PhoneField}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="taxId"
        label="Address (optional)"
        icon="location-outline"
        autoComplete="street-address"
      />
      <FormTextField form={form} name="taxId" label="VAT or tax ID (optional)" Field={TaxIdField} />
      <RegionFields form={form} kind={kind} />
    </>
  );
}
