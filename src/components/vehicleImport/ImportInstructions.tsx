import { MAX_IMPORT_ROW_COUNT } from '../../../domain';
import { Card, DetailRow, Divider, EmptyState, Section, Text } from '../ui';

export function ImportInstructions() {
  return (
    <>
      <EmptyState
        icon="document-attach-outline"
        title="Bring your fleet list"
        message={`A CSV or Excel file with up to ${MAX_IMPORT_ROW_COUNT.toLocaleString()} vehicles. You’ll check it before anything is added.`}
      />
      <Section title="Columns">
        <Card>
          <DetailRow label="Required" value="Plate, Make, Model" />
          <DetailRow label="Optional" value="VIN, Colour, Fuel, Plate country" />
          <Divider />
          <Text variant="label" color="textMuted">
            Any order works, and so do headings like Registration, Immatriculation or Kennzeichen.
            Vehicles you already have are skipped.
          </Text>
        </Card>
      </Section>
    </>
  );
}
