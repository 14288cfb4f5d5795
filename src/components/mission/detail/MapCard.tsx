import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { getErrorMessage, type Mission } from '@/domain';
import { ErrorState } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useRecordOwnerId } from '@/src/hooks/useMissionDetail';
import { useNow } from '@/src/hooks/useNow';
import { queryLiveTracks } from '@/src/store/queries/missionQueries';
import { colors, withOpacity } from '@/src/theme/colors';
import { RouteMap } from '../map/RouteMap';
import { TripSummary } from './TripSummary';

/** The map fades into the header at the top, and the summary overlaps it at the bottom. */
const MAP_INSETS = { top: 16, bottom: 28 };
const FADE_COLORS = [colors.background, withOpacity('background', 0)] as const;
const FADE_STYLE = { height: 28, pointerEvents: 'none' } as const;

export function MapCard({ mission }: { mission: Mission }) {
  const ownerId = useRecordOwnerId(mission);
  const { data: tracks, error, retry } = useDocuments(queryLiveTracks(mission, ownerId));
  const now = useNow();

  return (
    <View className="-mx-4 -mt-1">
      <View className="h-64">
        <RouteMap mission={mission} tracks={tracks ?? []} now={now} insets={MAP_INSETS} />
        <LinearGradient colors={FADE_COLORS} style={FADE_STYLE} />
      </View>
      <View className="-mt-7 gap-3 rounded-t-sheet border-t border-border bg-background px-4 pt-5">
        <TripSummary mission={mission} tracks={tracks} now={now} />
        {error && mission.status === 'in_transit' && (
          <ErrorState
            title="Couldn’t load the position"
            message={getErrorMessage(error.code)}
            onRetry={retry}
          />
        )}
      </View>
    </View>
  );
}
