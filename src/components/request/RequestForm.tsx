import type { MissionRequest, VehicleDetails } from '@/domain';
import { FormScreen, FormTextField, Section, useAppForm } from '@/src/components/ui';
import { requestFormSchema } from './requestValues';
import { RouteSection } from './RouteSection';
import { TimeSection } from './TimeSection';
import { VehicleSection } from './VehicleSection';

export interface RequestFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The client organization whose vehicles and saved places are offered. */
  organizationId: string;
  initialRequest: MissionRequest;
  /** The vehicle that `initialRequest.vehicleId` refers to. */
  initialVehicle?: VehicleDetails;
  onSubmit: (request: MissionRequest) => Promise<void>;
}

export function RequestForm({
  organizationId,
  initialRequest,
  initialVehicle,
  onSubmit,
  ...screen
}: RequestFormProps) {
  const form = useAppForm({
    schema: requestFormSchema,
    defaultValues: { request: initialRequest },
    onSubmit: ({ request }) => onSubmit(request),
  });

  return (
    <FormScreen form={form} hasErrorSummary {...screen}>
      <VehicleSection
        control={form.control}
        organizationId={organizationId}
        initialVehicle={initialVehicle}
      />
      <RouteSection control={form.control} organizationId={organizationId} />
      <TimeSection control={form.control} />
      <Section title="Notes for the driver">
        <FormTextField
          form={form}
          name="request.notes"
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
          name="request.clientReference"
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
