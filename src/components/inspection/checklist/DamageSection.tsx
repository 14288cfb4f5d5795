import { Pressable } from 'react-native';
import { DAMAGE_ZONE_LABELS, describeDamage, type NumberedDamage } from '@/domain';
import { Icon, ListCard, ListRow, Pill, Text } from '@/src/components/ui';
import { toDiagramMarker } from '../damage/CarDiagram';
import { DamageMarker } from '../damage/DamageMarker';
import type { DamageList } from './useDamageList';

const DRAFT_PILL = <Pill label="Draft" color="warning" icon="create-outline" />;

function describeRow({ zone, photos }: NumberedDamage): string {
  const hasCloseUp = photos.some(({ uploadState }) => uploadState !== 'failed');
  return DAMAGE_ZONE_LABELS[zone] + (hasCloseUp ? '' : ' · Retake the close-up');
}

export function DamageSection({ damageList }: { damageList: DamageList }) {
  const { kind, damages, newDrafts, hasDraft, openDamage, startDamage } = damageList;

  function renderPill(damage: NumberedDamage) {
    if (hasDraft(damage)) return DRAFT_PILL;
    if (kind === 'departure') return undefined;
    if (damage.isNew) return <Pill label="New" color="danger" />;
    return <Pill label="At pickup" color="warning" />;
  }

  return (
    <>
      {damages.length + newDrafts.length > 0 && (
        <ListCard>
          {damages.map((damage) => (
            <ListRow
              key={damage.id}
              title={describeDamage(damage)}
              subtitle={describeRow(damage)}
              leading={<DamageMarker {...toDiagramMarker(damage)} />}
              trailing={renderPill(damage)}
              onPress={() => openDamage(damage)}
            />
          ))}
          {newDrafts.map(({ marker, zone, open }) => (
            <ListRow
              key={marker.number}
              title="Unfinished damage"
              subtitle={zone ? DAMAGE_ZONE_LABELS[zone] : 'No part chosen'}
              leading={<DamageMarker {...marker} />}
              trailing={DRAFT_PILL}
              onPress={open}
            />
          ))}
        </ListCard>
      )}
      <Pressable
        role="button"
        onPress={() => startDamage()}
        className="min-h-12 flex-row items-center justify-center gap-2 rounded-field border border-dashed border-outline bg-card active:opacity-70"
      >
        <Icon name="add" color="accent" />
        <Text variant="labelStrong" color="accent">
          Add damage
        </Text>
      </Pressable>
    </>
  );
}
