import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import {
  emailListSchema,
  MAX_INVITE_COUNT,
  ROLES_BY_KIND,
  roleSchema,
  toAppErrorData,
  type Organization,
} from '@/domain';
import { OrganizationBoundary } from '@/src/components/organization/OrganizationBoundary';
import { RoleField } from '@/src/components/organization/RoleField';
import { VerifyEmailNotice } from '@/src/components/organization/VerifyEmailNotice';
import { EmailField, FormScreen, FormTextField, useAppForm } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useStableId } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/Stack';

const inviteFormSchema = z.object({ emails: emailListSchema, role: roleSchema });

function InviteForm({ organization }: { organization: Organization }) {
  const { id: organizationId, name: organizationName, kind } = organization;
  const closeScreen = useCloseScreen();
  const inviteMembers = useCallable('inviteMembers');
  const commandId = useStableId();
  const [isUnverified, setIsUnverified] = useState(false);
  const form = useAppForm({
    schema: inviteFormSchema,
    defaultValues: { emails: '', role: ROLES_BY_KIND[kind][0] },
    onSubmit: async (values) => {
      const result = await inviteMembers({ ...values, organizationId, commandId }).catch(
        (error: unknown) => {
          setIsUnverified(toAppErrorData(error).code === 'email_unverified');
          throw error;
        },
      );
      closeScreen(StackActions.replace('InvitesSent', { ...result, organizationName }));
    },
  });
  const role = useController({ control: form.control, name: 'role' }).field;

  return (
    <FormScreen
      form={form}
      title="Invite people"
      subtitle={organizationName}
      submitLabel="Send invites"
    >
      {isUnverified && <VerifyEmailNotice />}
      <FormTextField
        form={form}
        name="emails"
        label="Email addresses"
        hint={`Type or paste up to ${MAX_INVITE_COUNT}, separated by commas, spaces or new lines.`}
        Field={EmailField}
        autoComplete="off"
        multiline
      />
      <RoleField kind={kind} value={role.value} onChange={role.onChange} />
    </FormScreen>
  );
}

export function InviteMembersScreen({ route }: ScreenProps<'InviteMembers'>) {
  return (
    <OrganizationBoundary organizationId={route.params.organizationId} title="Invite people">
      {(organization) => <InviteForm organization={organization} />}
    </OrganizationBoundary>
  );
}
