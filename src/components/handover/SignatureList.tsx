import { View } from 'react-native';
import { findSignature, type Mission, type Signature, type SignatureRole } from '../../../domain';
import { formatShortDateTime } from '../../formatting/dates';
import { SignatureImage } from '../signature/SignatureImage';
import { IconTile, ListCard, ListRow } from '../ui';

const ROLE_LABELS: Record<SignatureRole, string> = { driver: 'Driver', recipient: 'Recipient' };

function SignatureRow({ role, signature }: { role: SignatureRole; signature?: Signature }) {
  if (!signature) {
    return (
      <ListRow
        title={ROLE_LABELS[role]}
        subtitle="Not signed yet"
        subtitleColor="warning"
        leading={<IconTile icon="time-outline" color="warning" />}
      />
    );
  }
  return (
    <ListRow
      title={signature.signerName}
      subtitle={`${ROLE_LABELS[role]} · ${formatShortDateTime(signature.signedAt)}`}
      leading={<IconTile icon="checkmark" color="success" />}
      trailing={
        <View className="w-20">
          <SignatureImage signature={signature} />
        </View>
      }
    />
  );
}

interface SignatureListProps {
  mission: Mission;
  signatures: readonly Signature[];
}

export function SignatureList({ mission, signatures }: SignatureListProps) {
  return (
    <ListCard>
      <SignatureRow role="driver" signature={findSignature(mission, signatures, 'driver')} />
      <SignatureRow role="recipient" signature={findSignature(mission, signatures, 'recipient')} />
    </ListCard>
  );
}
