import { useEffect, useEffectEvent } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  BrandHeader,
  ErrorState,
  PageTitle,
  Screen,
  useAction,
  useOverlays,
} from '@/src/components/ui';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { deleteAccount } from '@/src/sync/actions/accountThunks';
import { colors } from '@/src/theme/colors';

/** Replaces the app from the user's confirmation until the deletion succeeds or is refused. */
export function DeletingAccountScreen() {
  const dispatch = useAppDispatch();
  const { showSuccess } = useOverlays();
  const isAuthLoaded = useAppSelector((state) => state.session.authUserId !== undefined);
  const deletion = useAction(async () => {
    await dispatch(deleteAccount());
    showSuccess('Your account was deleted');
  });
  const startDeletion = useEffectEvent(deletion.run);
  useEffect(() => {
    if (isAuthLoaded) void startDeletion();
  }, [isAuthLoaded]);

  return (
    <Screen header={<BrandHeader />}>
      <View className="gap-6 pt-4">
        <PageTitle title={'Deleting\nyour account'} message="This takes a few seconds." />
        {deletion.isRunning || !isAuthLoaded ? (
          <ActivityIndicator color={colors.accent} size="large" aria-label="Deleting" />
        ) : (
          <ErrorState
            title="It isn’t finished yet"
            message="The connection was lost. It continues from where it stopped."
            onRetry={deletion.run}
          />
        )}
      </View>
    </Screen>
  );
}
