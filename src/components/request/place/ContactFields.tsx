import type { Path } from 'react-hook-form';
import type { Stop } from '@/domain';
import { FormTextField, NameField, PhoneField, type AppForm } from '@/src/components/ui';

type Contact = Pick<Stop, 'contactName' | 'contactPhone'>;

/** Autofill is off, because it would offer the user's own name and number. */
export function ContactFields<Input extends Contact, Output>({
  form,
}: {
  form: AppForm<Input, Output>;
}) {
  // TypeScript can't resolve `Path` for a type parameter. `Contact` guarantees both fields.
  const namePath = 'contactName' as Path<Input>;
  const phonePath = 'contactPhone' as Path<Input>;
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
        enterKeyHint="done"
      />
    </>
  );
}
