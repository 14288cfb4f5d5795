import { ScrollView, View } from 'react-native';
import { DAMAGE_ZONE_LABELS, describeDamage, type Photo } from '../../../domain';
import { formatDate, formatTime } from '../../formatting/dates';
import { useDocument } from '../../hooks/data/useDocument';
import { queryMission } from '../../store/queries/missionQueries';
import { IconText, Notice } from '../ui';
import { describePhotoLocation } from './describePhotoLocation';

export function PhotoCaption({ photo }: { photo: Photo }) {
  const mission = useDocument(queryMission(photo.missionId)).data;
  const { damage, takenAt } = photo;
  return (
    <View className="gap-2">
      {damage && (
        <ScrollView className="mb-1 max-h-28 rounded-tile">
          <Notice
            color="danger"
            icon="warning"
            title={`${describeDamage(damage)} · ${DAMAGE_ZONE_LABELS[damage.zone]}`}
            message={damage.note}
          />
        </ScrollView>
      )}
      <IconText icon="time-outline" text={`${formatDate(takenAt)}, ${formatTime(takenAt)}`} />
      <IconText icon="location-outline" text={describePhotoLocation(photo, mission)} />
    </View>
  );
}
