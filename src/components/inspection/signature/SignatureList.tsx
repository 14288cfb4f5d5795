import { View } from 'react-native';
import Svg from 'react-native-svg';
import { findSignature, SIGNATURE_VIEW_BOX, type Mission, type Signature } from '@/domain';
import { ListCard, ListRow, Notice, Pill } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { SignaturePath } from './SignaturePath';

const { width, height } = SIGNATURE_VIEW_BOX;

/** Takes its parent's width. */
function SignatureImage({ signature }: { signature: Signature }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Signature of ${signature.signerName}`}
      className="w-full overflow-hidden rounded-thumbnail bg-paper"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <SignaturePath strokesSvg={signature.strokesSvg} strokeWidth={7} />
      </Svg>
    </View>
  );
}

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
