import { View } from 'react-native';
import { DAMAGE_ZONE_LABELS, describeDamage, type NumberedDamage } from '../../../domain';
import { usePhotoViewer } from '../photoViewer/usePhotoViewer';
import { ListCard, ListRow } from '../ui';
import { CarDiagram } from './CarDiagram';
import { DamageMarker } from './DamageMarker';
import { Thumbnail } from './Thumbnail';
import { toDiagramMarker } from './toDiagramMarker';

function DamageRow({ damage }: { damage: NumberedDamage }) {
  const openPhotos = usePhotoViewer();
  const [closeUp] = damage.photos;
  const zoneLabel = DAMAGE_ZONE_LABELS[damage.zone];
  return (
    <ListRow
      title={damage.isNew ? `${describeDamage(damage)} · New` : describeDamage(damage)}
      subtitle={damage.note ? `${zoneLabel}. ${damage.note}` : zoneLabel}
      leading={<DamageMarker {...toDiagramMarker(damage)} />}
      trailing={closeUp && <Thumbnail photo={closeUp} className="h-12 w-16" />}
      onPress={() => openPhotos(damage.photos)}
    />
  );
}

/** The diagram with a marker for each damage, and a row that opens its close-ups. */
export function DamageCard({ damages }: { damages: readonly NumberedDamage[] }) {
  return (
    <ListCard>
      <View className="w-3/4 self-center py-3">
        <CarDiagram orientation="sideways" markers={damages.map(toDiagramMarker)} />
      </View>
      {damages.map((damage) => (
        <DamageRow key={damage.number} damage={damage} />
      ))}
    </ListCard>
  );
}
