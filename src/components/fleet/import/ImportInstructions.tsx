import { formatCount, IMPORT_FORMATS, type ImportKind } from '@/domain';
import { Card, DetailRow, EmptyState, Text } from '@/src/components/ui';

const INSTRUCTIONS = {
  vehicle: {
    title: 'Bring your fleet list',
    required: 'Plate or VIN, make, model',
    optional: 'Colour, fuel, plate country',
    hint: 'Vehicles you already have get only the details they lack.',
  },
  transfer: {
    title: 'Bring your list of transfers',
    required: 'Vehicle, pickup, drop-off',
    optional: 'Times, contacts, order number',
    hint: 'An address can be the name of a saved place. Importing a file twice adds nothing.',
  },
};

export function ImportInstructions({ kind }: { kind: ImportKind }) {
  const { title, required, optional, hint } = INSTRUCTIONS[kind];
  const rowLimit = formatCount(IMPORT_FORMATS[kind].maxRowCount, kind);
  return (
    <>
      <EmptyState
        icon="document-attach-outline"
        title={title}
        message={`A CSV or Excel file with up to ${rowLimit}, in any layout. You’ll check it before anything is added.`}
      />
      <Card>
        <DetailRow label="Required" value={required} />
        <DetailRow label="Optional" value={optional} />
        <Text variant="label" color="textMuted">
          {hint}
        </Text>
      </Card>
    </>
  );
}
