import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { DAMAGE_ZONE_LABELS, describeDamage, type NumberedDamage } from '@/domain';
import { Icon, ListCard, ListRow, Pill, Text } from '@/src/components/ui';
import { useHasDraft } from '@/src/hooks/driver/useDraft';
import { getDamageDraftKey } from '@/src/sync/outbox/draft';
import { toDiagramMarker } from '../damage/CarDiagram';
import { DamageMarker } from '../damage/DamageMarker';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import type { Checklist } from './getChecklist';

function OriginPill({ isNew }: { isNew: boolean }) {
  return isNew ? <Pill label="New" color="danger" /> : <Pill label="At pickup" color="warning" />;
}

export function DamageSection({ checklist: { mission, kind, damages } }: { checklist: Checklist }) {
  const navigation = useNavigation();
  const openPhotos = usePhotoViewer();
  const hasDraft = useHasDraft(getDamageDraftKey(mission.id, kind));

  function openDamage({ id: damageId, isNew, photos }: NumberedDamage) {
    const isLocked = kind === 'arrival' && !isNew;
    if (isLocked) openPhotos(photos);
    else navigation.navigate('Damage', { missionId: mission.id, kind, damageId });
  }

  return (
    <>
      {damages.length > 0 && (
        <ListCard>
          {damages.map((damage) => (
            <ListRow
              key={damage.id}
              title={describeDamage(damage)}
              subtitle={DAMAGE_ZONE_LABELS[damage.zone]}
              leading={<DamageMarker {...toDiagramMarker(damage)} />}
              trailing={kind === 'arrival' ? <OriginPill isNew={damage.isNew} /> : undefined}
              onPress={() => openDamage(damage)}
            />
          ))}
        </ListCard>
      )}
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Damage', { missionId: mission.id, kind })}
        className="min-h-14 flex-row items-center justify-center gap-2 rounded-field border border-dashed border-outline bg-card active:opacity-70"
      >
        <Icon name={hasDraft ? 'create-outline' : 'add'} color="accent" />
        <Text variant="labelStrong" color="accent">
          {hasDraft ? 'Finish damage draft' : 'Add damage'}
        </Text>
      </Pressable>
    </>
  );
}
