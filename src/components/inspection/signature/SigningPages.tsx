import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getSigningSentence, type ConditionStatement, type Mission } from '@/domain';
import { ActionBar, Button, NavHeader, PlateBadge, Screen, SegmentBar } from '@/src/components/ui';
import { useIsShortWindow } from '@/src/hooks/driver/useIsShortWindow';
import { ConditionReview } from '../condition/ConditionReview';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import type { SignaturePadProps } from './SignaturePad';
import { SigningLayout } from './SigningLayout';

export type SignerRole = 'releaser' | 'recipient';

const HANDOVER_NAMES: Record<SignerRole, string> = { releaser: 'Pickup', recipient: 'Delivery' };

interface SigningPagesProps {
  mission: Mission;
  statement: ConditionStatement;
  role: SignerRole;
  pad: SignaturePadProps;
  submitButton: ReactNode;
  /** The form's text fields. */
  children: ReactNode;
}

/** Page 1 reviews the statement. Page 2 holds the sentence being signed, the fields and the pad. */
export function SigningPages(props: SigningPagesProps) {
  const { mission, statement, role, pad, submitButton, children } = props;
  const openPhotos = usePhotoViewer();
  const isShortWindow = useIsShortWindow();
  const [isReviewed, setIsReviewed] = useState(false);

  const header = (
    <>
      <NavHeader
        title={isReviewed ? 'Sign for the car' : 'Check the car'}
        subtitle={`Page ${isReviewed ? 2 : 1} of 2 · ${HANDOVER_NAMES[role]}`}
        badge={!(isReviewed && isShortWindow) && <PlateBadge vehicle={mission.vehicle} />}
        onBack={isReviewed ? () => setIsReviewed(false) : undefined}
      />
      <View className="px-4 pb-2">
        <SegmentBar segmentColors={isReviewed ? ['brand', 'text'] : ['text', 'borderStrong']} />
      </View>
    </>
  );

  if (!isReviewed) {
    return (
      <Screen
        header={header}
        footer={
          <ActionBar>
            <Button label="Continue to sign" onPress={() => setIsReviewed(true)} />
          </ActionBar>
        }
      >
        <ConditionReview mission={mission} statement={statement} onOpenPhotos={openPhotos} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} footer={<ActionBar>{submitButton}</ActionBar>}>
      <SigningLayout sentence={getSigningSentence(mission, statement, role)} pad={pad}>
        {children}
      </SigningLayout>
    </Screen>
  );
}
