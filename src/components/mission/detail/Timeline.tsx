import { View } from 'react-native';
import { Icon, Text } from '@/src/components/ui';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { ChangeList } from '../ChangeList';
import { getTimelineItems, type TimelineItem } from './getTimelineItems';
import { ProblemPhotos } from './ProblemPhotos';

function TimelineRow({ item, isLast }: { item: TimelineItem; isLast: boolean }) {
  const { icon, iconColor, title, titleColor, timeText, actorName, reason, changes, photos } = item;
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <Icon name={icon} color={iconColor} />
        {!isLast && <View className="w-0.5 flex-1 rounded-full bg-borderStrong" />}
      </View>
      <View className={`flex-1 gap-2 ${isLast ? 'pb-0' : 'pb-3'}`}>
        <View accessible className="gap-0.5">
          <View className="flex-row gap-3">
            <Text variant="label" color={titleColor} className="flex-1">
              {title}
            </Text>
            <Text
              variant="label"
              color={titleColor ?? 'textMuted'}
              className="max-w-[62%] text-right"
            >
              {timeText}
            </Text>
          </View>
          {actorName ? (
            <Text variant="caption" color="textMuted">
              By {actorName}
            </Text>
          ) : null}
          {reason ? (
            <Text variant="label" color="textSecondary">
              {reason}
            </Text>
          ) : null}
          {changes && <ChangeList changes={changes} />}
        </View>
        {photos && <ProblemPhotos photos={photos} />}
      </View>
    </View>
  );
}

export function Timeline({ mission, records }: MissionDetail) {
  const items = getTimelineItems(mission, records);
  return (
    <View className="px-1">
      {items.map((item, index) => (
        <TimelineRow key={item.id} item={item} isLast={index === items.length - 1} />
      ))}
    </View>
  );
}
