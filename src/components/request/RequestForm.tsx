import { useWatch } from 'react-hook-form';
import {
  canEditPickup,
  getPricedDistanceKm,
  type EditCommand,
  type MissionRequest,
} from '@/domain';
import { EditedPricePreview, PricePreview } from '@/src/components/mission/price/PricePreview';
import { FormScreen, FormTextField, Notice, Section, useEditForm } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import {
  createRequestFormSchema,
  describeRequest,
  findChosenPlace,
  toFormValues,
  type RequestSectionProps,
} from './requestValues';
import { RouteSection } from './RouteSection';
import { TimeSection } from './TimeSection';
import { VehicleSection } from './VehicleSection';

function PriceSection({ form, organizationId, mission }: RequestSectionProps) {
  const [pickup, drop] = useWatch({ control: form.control, name: ['pickup', 'drop'] });
  if (mission) return <EditedPricePreview mission={mission} pickup={pickup} drop={drop} />;
  return (
    <PricePreview
      clientOrgId={organizationId}
      pickup={findChosenPlace(pickup) ?? null}
      drop={findChosenPlace(drop) ?? null}
    />
  );
}

/** The server reprices a changed route for the client, but never changes the driver's fee. */
function UnchangedFeeNotice({ form, mission }: RequestSectionProps) {
  const [pickup, drop] = useWatch({ control: form.control, name: ['pickup', 'drop'] });
  const isDispatcher = useActiveRole().appRole === 'dispatcher';
  if (!isDispatcher || !mission?.driverId) return null;
  if (getPricedDistanceKm({ pickup, drop }) === getPricedDistanceKm(mission)) return null;
  return (
    <Notice
      color="warning"
      icon="wallet"
      title="The driver’s fee stays the same"
      message="If the new distance changes it, save, then tap the fee on the transfer."
    />
  );
}

export interface RequestFormProps extends Omit<RequestSectionProps, 'form'> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  request: MissionRequest;
  onSubmit: (request: MissionRequest, command: EditCommand) => Promise<void>;
}

export function RequestForm({
  organizationId,
  mission,
  request,
  onSubmit,
  ...screen
}: RequestFormProps) {
  const form = useEditForm({
    schema: createRequestFormSchema(mission?.deadline),
    document: mission,
    describeDocument: describeRequest,
    defaultValues: toFormValues(request),
    onSubmit,
  });
  const sectionProps = { form, organizationId, mission };
  const isPickupLocked = mission !== undefined && !canEditPickup(mission);

  return (
    <FormScreen form={form} hasErrorSummary {...screen}>
      <VehicleSection {...sectionProps} isLocked={isPickupLocked} />
      <RouteSection form={form} organizationId={organizationId} isPickupLocked={isPickupLocked} />
      <PriceSection {...sectionProps} />
      <UnchangedFeeNotice {...sectionProps} />
      <TimeSection {...sectionProps} />
      <Section title="Notes for the driver">
        <FormTextField
          form={form}
          name="notes"
          label="Notes for the driver"
          isLabelHidden
          icon="chatbox-outline"
          placeholder="Keys, gate code, parking (optional)"
          multiline
        />
      </Section>
      <Section title="Client reference">
        <FormTextField
          form={form}
          name="clientReference"
          label="Client reference"
          isLabelHidden
          icon="pricetag-outline"
          placeholder="Order number (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Section>
    </FormScreen>
  );
}
