import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Thumbnail, type PhotoReference } from '@/src/components/inspection/photos/Thumbnail';
import { Button, Card, FieldError, Icon, Text, useAction } from '@/src/components/ui';
import { toRefusalError } from '@/src/hooks/driver/toRefusalError';
import { useServices } from '@/src/hooks/useServices';
import { useAppDispatch } from '@/src/hooks/useStore';
import { addDraftPhoto } from '@/src/sync/actions';
import type { DraftKey } from '@/src/sync/outbox/draft';

interface ReceiptFieldProps {
  draftKey: DraftKey;
  receipt: PhotoReference | undefined;
  error: string | undefined;
}

export function ReceiptField({ draftKey, receipt, error }: ReceiptFieldProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { camera } = useServices();

  const pickFromGallery = useAction(async () => {
    const file = await camera.pickFromGallery();
    const errorCode = file && (await dispatch(addDraftPhoto(draftKey, file)));
    if (errorCode) throw toRefusalError(errorCode);
  });

  return (
    <Card accentColor={error ? 'danger' : undefined}>
      <View className="flex-row items-center gap-4">
        {receipt ? (
          <Thumbnail photo={receipt} badge="done" className="h-16 w-14" />
        ) : (
          <View className="h-16 w-14 items-center justify-center rounded-thumbnail border border-dashed border-outline bg-field">
            <Icon name="receipt-outline" size={28} />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">{receipt ? 'Receipt added' : 'No receipt yet'}</Text>
          {error ? (
            <FieldError message={error} />
          ) : (
            <Text variant="label" color="textMuted">
              {receipt ? 'Check the total is readable.' : 'You need one to be paid back.'}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={receipt ? 'Retake' : 'Camera'}
          icon="camera-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => navigation.navigate('DraftCamera', { draftKey, angle: 'receipt' })}
        />
        <Button
          label="Gallery"
          icon="images-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={pickFromGallery.run}
        />
      </View>
    </Card>
  );
}
