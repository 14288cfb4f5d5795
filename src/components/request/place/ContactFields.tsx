import type { Path } from 'react-hook-form';
import type { z } from 'zod';
import type { contactSchema } from '@/domain';
import {
  EmailField,
  FormTextField,
  NameField,
  PhoneField,
  type AppForm,
} from '@/src/components/ui';

type Contact = z.input<typeof contactSchema>;

/** Autofill is off, because it would offer the user's own name and number. */
export function ContactFields<Input extends Contact, Output>({
  form,
}: {
  form: AppForm<Input, Output>;
}) {
  // TypeScript can't resolve `Path` for a type parameter. `Contact` guarantees the fields.
  const namePath = 'contactName' as Path<Input>;
  const phonePath = 'contactPhone' as Path<Input>;
  const emailPath = 'contactEmail' as Path<Input>;
  return (
    <>
      <FormTextField
        form={form}
        name={namePath}
        nextName={phonePath}
        label="Contact name"
        Field={NameField}
        autoComplete="off"
      />
      <FormTextField
        form={form}
        name={phonePath}
        label="Contact phone"
        Field={PhoneField}
        autoComplete="off"
        nextName={emailPath}
      />
      <FormTextField
        form={form}
        name={emailPath}
        label="Contact email"
        Field={EmailField}
        placeholder="Optional"
        hint="A drop-off contact is emailed the tracking link."
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
