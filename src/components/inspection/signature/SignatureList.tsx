import { useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import {
  findSignature,
  getInspectionStop,
  getSignatureLabel,
  getSignedInspectionKind,
  SIGNATURE_ROLE_LABELS,
  SIGNATURE_VIEW_BOX,
  sortSignatures,
  UNSIGNED_REASON_LABELS,
  type Mission,
  type Signature,
  type SignedStatement,
} from '@/domain';
import { BottomSheet, ListCard, ListRow, Notice, Pill, Text } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import { SignaturePath } from './SignaturePath';

const { width, height } = SIGNATURE_VIEW_BOX;

function SignatureImage({ signature }: { signature: Signature }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Signature of ${signature.signerName}`}
      className="w-24 overflow-hidden rounded-thumbnail bg-paper"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <SignaturePath strokesSvg={signature.strokesSvg} strokeWidth={8} />
      </Svg>
    </View>
  );
}

interface SignedStatementSheetProps {
  signerName: string;
  statement: SignedStatement;
  onClose: () => void;
}

function SignedStatementSheet({ signerName, statement, onClose }: SignedStatementSheetProps) {
  return (
    <BottomSheet title="What was signed" subtitle={signerName} onClose={onClose}>
      <Text>{statement.sentence}</Text>
      <ListCard>
        {statement.lines.map((line, index) => (
          <Text key={index} variant="label" color="textSecondary" className="py-2.5">
            {line}
          </Text>
        ))}
      </ListCard>
    </BottomSheet>
  );
}

function SignatureRow({ mission, signature }: { mission: Mission; signature: Signature }) {
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { role, signerName, signedAt, unsignedReason, statement, remarks } = signature;
  const stop = getInspectionStop(mission, getSignedInspectionKind(role));
  const subtitle = `${getSignatureLabel(mission, signature)} · ${formatShortDateTime(signedAt, now, stop)}`;
  if (unsignedReason) {
    const title = UNSIGNED_REASON_LABELS[unsignedReason];
    return <ListRow title={title} titleColor="warning" subtitle={subtitle} />;
  }
  return (
    <View>
      <ListRow
        title={signerName}
        subtitle={subtitle}
        trailing={<SignatureImage signature={signature} />}
        onPress={statement ? () => setIsSheetOpen(true) : undefined}
      />
      {remarks !== '' && (
        <View className="pb-3">
          <Notice color="warning" icon="chatbox" title="Remarks" message={remarks} />
        </View>
      )}
      {isSheetOpen && statement && (
        <SignedStatementSheet
          signerName={signerName}
          statement={statement}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

interface SignatureListProps {
  mission: Mission;
  signatures: readonly Signature[];
}

/** Shows every signature with its remarks, then those that a delivered mission still needs. */
export function SignatureList({ mission, signatures }: SignatureListProps) {
  const missingRoles = (['driver', 'recipient'] as const).filter(
    (role) => mission.status === 'delivered' && !findSignature(mission, signatures, role),
  );
  return (
    <ListCard>
      {sortSignatures(signatures).map((signature) => (
        <SignatureRow key={signature.id} mission={mission} signature={signature} />
      ))}
      {missingRoles.map((role) => (
        <ListRow
          key={role}
          title={SIGNATURE_ROLE_LABELS[role]}
          trailing={<Pill label="Not signed yet" color="warning" icon="time" />}
        />
      ))}
    </ListCard>
  );
}
