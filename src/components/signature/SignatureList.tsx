import { View } from 'react-native';
import { findSignature, type Mission, type Signature } from '../../../domain';
import { formatShortDateTime } from '../../formatting/dates';
import { ListCard, ListRow, Notice, Pill } from '../ui';
import { SignatureImage } from './SignatureImage';

function SignatureRow({ label, signature }: { label: string; signature: Signature | undefined }) {
  if (!signature) {
    return (
      <ListRow
        title={label}
        trailing={<Pill label="Not signed yet" color="warning" icon="time" />}
      />
    );
  }
  return (
    <View>
      <ListRow
        title={signature.signerName}
        subtitle={`${label} · ${formatShortDateTime(signature.signedAt)}`}
        trailing={
          <View className="w-32 py-1">
            <SignatureImage signature={signature} />
          </View>
        }
      />
      {signature.remarks !== '' && (
        <View className="pb-4">
          <Notice color="warning" icon="chatbox" title="Remarks" message={signature.remarks} />
        </View>
      )}
    </View>
  );
}

interface SignatureListProps {
  mission: Mission;
  signatures: readonly Signature[];
}

export function SignatureList({ mission, signatures }: SignatureListProps) {
  return (
    <ListCard>
      <SignatureRow label="Driver" signature={findSignature(mission, signatures, 'driver')} />
      <SignatureRow label="Recipient" signature={findSignature(mission, signatures, 'recipient')} />
    </ListCard>
  );
}
