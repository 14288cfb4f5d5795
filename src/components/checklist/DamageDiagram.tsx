import { useNavigation } from '@react-navigation/native';
import type { DiagramPosition } from '../../../domain';
import { useAppDispatch } from '../../hooks/useStore';
import { updateDraft } from '../../sync/actions';
import { getDamageDraftKey } from '../driver/draftKeys';
import { CarDiagram } from '../inspection/CarDiagram';
import { toDiagramMarker } from '../inspection/toDiagramMarker';
import type { Checklist } from './getChecklist';

/** Shows the recorded damage. A tap starts a new one at that position. */
export function DamageDiagram({
  mission,
  kind,
  damages,
}: Pick<Checklist, 'mission' | 'kind' | 'damages'>) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function startDamage(position: DiagramPosition) {
    dispatch(updateDraft(getDamageDraftKey(mission.id, kind), { position }));
    navigation.navigate('Damage', { missionId: mission.id, kind });
  }

  return (
    <CarDiagram
      orientation="upright"
      markers={damages.map(toDiagramMarker)}
      onPressPosition={startDamage}
    />
  );
}
