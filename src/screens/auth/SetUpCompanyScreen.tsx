import { useState } from 'react';
import { organizationDetailsSchema } from '@/domain';
import {
  describeOrganization,
  EMPTY_ORGANIZATION_FIELDS,
  OrganizationFields,
} from '@/src/components/organization/OrganizationFields';
import { getLocalCurrency, getLocalDistanceUnit } from '@/src/components/organization/timeZones';
import { useSelectRole } from '@/src/components/organization/useSelectRole';
import { FormScreen, IconTile, ListCard, SwitchRow, useEditForm } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useStableId } from '@/src/hooks/useServices';

function getDefaultValues() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    ...EMPTY_ORGANIZATION_FIELDS,
    timeZone,
    defaultCurrency: getLocalCurrency(timeZone),
    distanceUnit: getLocalDistanceUnit(timeZone),
  };
}

export function SetUpCompanyScreen() {
  const createOrganization = useCallable('createLogisticsOrganization');
  const selectRole = useSelectRole();
  const id = useStableId();
  const [defaultValues] = useState(getDefaultValues);
  const [canDrive, setCanDrive] = useState(false);
  const form = useEditForm({
    schema: organizationDetailsSchema,
    document: undefined,
    describeDocument: describeOrganization,
    defaultValues,
    onSubmit: async (details, command) => {
      await createOrganization({ ...details, ...command, id, canDrive });
      selectRole({ organizationId: id, appRole: 'dispatcher' });
    },
  });

  return (
    <FormScreen
      form={form}
      title="Your transport company"
      subtitle="You’ll be its first dispatcher"
      submitLabel="Create company"
    >
      <OrganizationFields form={form} kind="logistics">
        <ListCard>
          <SwitchRow
            title="I also drive"
            subtitle="Take missions yourself"
            leading={<IconTile icon="car-sport-outline" color="success" />}
            isOn={canDrive}
            onChange={setCanDrive}
          />
        </ListCard>
      </OrganizationFields>
    </FormScreen>
  );
}
