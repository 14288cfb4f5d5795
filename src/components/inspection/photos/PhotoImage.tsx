import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getPhotoKey, type Photo, type PhotoSize } from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { useAppSelector, useIsOffline } from '@/src/hooks/useStore';
import type { LocalFile } from '@/src/services/storageServices';
import { api } from '@/src/store/api/api';
import { getCurrentFileName } from '@/src/sync/outbox/capture';
import { selectCaptures } from '@/src/sync/outbox/outboxSelectors';
import { colors } from '@/src/theme/colors';

const PLACEHOLDERS = {
  pending: { icon: 'time-outline', color: 'warning', label: 'Waiting to upload' },
  failed: { icon: 'close-circle-outline', color: 'danger', label: 'Marked as failed' },
  offline: { icon: 'cloud-offline-outline', color: 'textMuted', label: 'Not available offline' },
  error: { icon: 'alert-circle-outline', color: 'textMuted', label: 'Couldn’t load this photo' },
} as const;

interface PhotoPlaceholderProps {
  reason: keyof typeof PLACEHOLDERS;
  hasCaption: boolean;
}

function PhotoPlaceholder({ reason, hasCaption }: PhotoPlaceholderProps) {
  const { icon, color, label } = PLACEHOLDERS[reason];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="absolute inset-0 items-center justify-center gap-1 px-2"
    >
      <Icon name={icon} size={22} color={color} />
      {hasCaption && (
        <Text variant="caption" color={color} className="-mb-6 text-center">
          {label}
        </Text>
      )}
    </View>
  );
}

interface PhotoImageProps {
  photo: Pick<Photo, 'id' | 'missionId' | 'uploadState'>;
  /** A thumbnail is cropped to fill its frame. An original is shown whole. */
  size: PhotoSize;
  /** Whether the frame has room to say why the photo is missing. */
  hasCaption?: boolean;
}

/** The empty label marks the image as decorative: the control around it has the name. */
function getImageProps(size: PhotoSize): ImageProps {
  return {
    accessibilityLabel: '',
    contentFit: size === 'thumbnail' ? 'cover' : 'contain',
    style: StyleSheet.absoluteFill,
  };
}

/** Shows a photo that was viewed before, without the URL that only the server can issue. */
function CachedPhotoImage({ photo, size, hasCaption = false }: PhotoImageProps) {
  const { imageCache } = useServices();
  const cacheKey = getPhotoKey(photo, size);
  const [file, setFile] = useState<LocalFile | null>();
  useEffect(() => void imageCache.findFile(cacheKey).then(setFile), [cacheKey, imageCache]);

  if (file === null) return <PhotoPlaceholder reason="offline" hasCaption={hasCaption} />;
  return file && <Image {...getImageProps(size)} source={file} />;
}

function RemotePhotoImage({ photo, size, hasCaption = false }: PhotoImageProps) {
  const isOffline = useIsOffline();
  const cacheKey = getPhotoKey(photo, size);
  const { currentData: uri, isError } = api.useGetMediaUrlQuery(cacheKey, {
    refetchOnMountOrArgChange: true,
  });
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedUri, setFailedUri] = useState<string>();

  if (isOffline && (!uri || uri === failedUri)) {
    return <CachedPhotoImage photo={photo} size={size} hasCaption={hasCaption} />;
  }
  if (uri ? uri === failedUri : isError) {
    return <PhotoPlaceholder reason="error" hasCaption={hasCaption} />;
  }
  return (
    <>
      {!isLoaded && (
        <ActivityIndicator color={colors.outline} style={StyleSheet.absoluteFill} aria-hidden />
      )}
      {uri !== undefined && (
        <Image
          {...getImageProps(size)}
          source={{ uri, cacheKey }}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailedUri(uri)}
        />
      )}
    </>
  );
}

/** Returns `null` if this phone does not hold the file of `photoId`. */
function useLocalPhotoFile(photoId: string): LocalFile | null {
  const { fileStore } = useServices();
  const fileName = useAppSelector((state) => {
    const capture = selectCaptures(state)[photoId];
    return capture && getCurrentFileName(capture);
  });
  return fileName ? fileStore.getFile(fileName) : null;
}

/** Fills its parent, which sets the size, background and clipping. */
export function PhotoImage(props: PhotoImageProps) {
  const { photo, size, hasCaption = false } = props;
  const localFile = useLocalPhotoFile(photo.id);
  const isOffline = useIsOffline();

  if (localFile) {
    return (
      <Image {...getImageProps(size)} source={{ uri: localFile.uri }} recyclingKey={photo.id} />
    );
  }
  if (photo.uploadState !== 'uploaded') {
    return <PhotoPlaceholder reason={photo.uploadState} hasCaption={hasCaption} />;
  }
  // The key retries a failed download when the connection returns.
  return <RemotePhotoImage key={`${photo.id}/${isOffline}`} {...props} />;
}
