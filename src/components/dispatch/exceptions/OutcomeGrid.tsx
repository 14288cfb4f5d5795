import { Pressable, View } from 'react-native';
import {
  CLOSURE_OUTCOME_LABELS,
  closureOutcomeSchema,
  isOutcomePossible,
  type ClosureOutcome,
  type Mission,
} from '@/domain';
import { Icon, Text, type IconName } from '@/src/components/ui';

const OUTCOME_DETAILS: Record<ClosureOutcome, { icon: IconName; hint: string }> = {
  wasted_trip: { icon: 'close-circle-outline', hint: 'Car never collected' },
  left_at_garage: { icon: 'construct-outline', hint: 'Car can’t go on' },
  returned_to_pickup: { icon: 'arrow-undo-outline', hint: 'Car taken back' },
  delivered_unsigned: { icon: 'create-outline', hint: 'Nobody there to sign' },
};

interface OutcomeTileProps {
  outcome: ClosureOutcome;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function OutcomeTile({ outcome, isSelected, isDisabled, onPress }: OutcomeTileProps) {
  const { icon, hint } = OUTCOME_DETAILS[outcome];
  const stateClass = isSelected ? 'border-accent bg-selected' : 'border-border bg-card';
  return (
    <Pressable
      role="radio"
      aria-label={CLOSURE_OUTCOME_LABELS[outcome]}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`grow basis-2/5 rounded-tile border px-3 py-2.5 active:opacity-70 ${stateClass} ${isDisabled ? 'opacity-50' : 'opacity-100'}`}
    >
      <View className="flex-row justify-between pb-1">
        <Icon name={icon} color={isSelected ? 'accent' : 'textMuted'} />
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'outline'}
        />
      </View>
      <Text variant="labelStrong">{CLOSURE_OUTCOME_LABELS[outcome]}</Text>
      <Text variant="caption" color={isSelected ? 'textSecondary' : 'textMuted'}>
        {isDisabled ? 'Car already collected' : hint}
      </Text>
    </Pressable>
  );
}

interface OutcomeGridProps {
  mission: Mission;
  value: ClosureOutcome | null;
  onChange: (outcome: ClosureOutcome) => void;
}

export function OutcomeGrid({ mission, value, onChange }: OutcomeGridProps) {
  return (
    <View role="radiogroup" aria-label="What happened?" className="flex-row flex-wrap gap-2">
      {closureOutcomeSchema.options.map((outcome) => (
        <OutcomeTile
          key={outcome}
          outcome={outcome}
          isSelected={outcome === value}
          isDisabled={!isOutcomePossible(mission, outcome)}
          onPress={() => onChange(outcome)}
        />
      ))}
    </View>
  );
}
