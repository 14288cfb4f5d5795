import { View } from 'react-native';
import type { Photo } from '@/domain';
import { Icon } from '@/src/components/ui';
import { PhotoImage } from './PhotoImage';

const BADGES = {
  done: { icon: 'checkmark', color: 'ink', className: 'bg-success' },
  remove: { icon: 'close', color: 'text', className: 'bg-borderStrong' },
} as const;

export type PhotoReference = Pick<Photo, 'id' | 'missionId' | 'uploadState'>;

/** Refers to a photo that exists only on this phone. */
export function toLocalPhoto(missionId: string, id: string): PhotoReference {
  return { id, missionId, uploadState: 'pending' };
}

interface ThumbnailProps {
  photo: PhotoReference;
  badge?: keyof typeof BADGES;
  /** Sets the size. */
  className?: string;
}

export function Thumbnail({ photo, badge, className = 'h-10 w-14' }: ThumbnailProps) {
  return (
    <View className={className}>
      <View className="flex-1 overflow-hidden rounded-thumbnail bg-raised">
        <PhotoImage photo={photo} size="thumbnail" />
      </View>
      {badge && (
        <View
          className={`absolute -right-1.5 -top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 border-card ${BADGES[badge].className}`}
        >
          <Icon name={BADGES[badge].icon} size={14} color={BADGES[badge].color} />
        </View>
      )}
    </View>
  );
}
