import { useWatch } from 'react-hook-form';
import { canEditPickup, type EditCommand, type MissionRequest } from '@/domain';
import { EditedPricePreview, PricePreview } from '@/src/components/mission/price/PricePreview';
import { FormScreen, FormTextField, Section, useEditForm } from '@/src/components/ui';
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
