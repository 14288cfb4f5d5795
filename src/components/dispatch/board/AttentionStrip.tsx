import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { missionFlagSchema } from '@/domain';
import {
  BottomSheet,
  Button,
  EmptyState,
  Icon,
  IconButton,
  QueryList,
  Text,
  usePhoneCall,
} from '@/src/components/ui';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { withOpacity } from '@/src/theme/colors';
import { ATTENTION_STYLES } from '../attentionStyles';
import { AttentionSheet } from './AttentionSheet';
import { getAttentionDriver, getAttentionSubtitle, getAttentionTitle } from './describeAttention';
import type { AttentionItem } from './useAttentionItems';

const STRIP_ROW_COUNT = 3;

interface AttentionRowProps {
  item: AttentionItem;
  now: number;
  onPress: () => void;
}

function AttentionRow({ item, now, onPress }: AttentionRowProps) {
  const callPhone = usePhoneCall();
  const { icon, color } = ATTENTION_STYLES[item.reason];
  const { driverName, driverPhone } = getAttentionDriver(item);
  const hasCallButton = item.reason === 'custody_reported' && driverPhone !== null;
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-1 active:opacity-70"
      >
        <Icon name={icon} size={20} color={color} />
        <View className="flex-1">
          <Text variant="labelStrong" color={color} numberOfLines={2}>
            {getAttentionTitle(item, now)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {getAttentionSubtitle(item)}
          </Text>
        </View>
        {!hasCallButton && <Icon name="chevron-forward" size={16} />}
      </Pressable>
      {hasCallButton && (
        <IconButton
          icon="call"
          label={`Call ${driverName}`}
          onPress={() => callPhone(driverPhone)}
        />
      )}
    </View>
  );
}

interface AttentionStripProps {
  result: QueryResult<AttentionItem[]>;
  now: number;
}

/** Shows the most urgent items, and all of them in a sheet. */
export function AttentionStrip({ result, now }: AttentionStripProps) {
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const [openItem, setOpenItem] = useState<AttentionItem>();
  const items = result.data ?? [];
  const color = ATTENTION_STYLES[items[0]?.reason ?? 'unassigned'].color;

  function openMission(item: AttentionItem, screen: 'MissionDetail' | 'EditRequest') {
    setIsListOpen(false);
    setOpenItem(undefined);
    navigation.navigate(screen, { missionId: item.id });
  }

  /** The mission's detail explains a flag and clears it. */
  function selectItem(item: AttentionItem) {
    if (missionFlagSchema.safeParse(item.reason).success) openMission(item, 'MissionDetail');
    else setOpenItem(item);
  }

  const renderRow = (item: AttentionItem) => (
    <AttentionRow item={item} now={now} onPress={() => selectItem(item)} />
  );
  const itemSheet = openItem && (
    <AttentionSheet
      item={openItem}
      now={now}
      onNavigate={(screen) => openMission(openItem, screen)}
      onClose={() => setOpenItem(undefined)}
    />
  );

  return (
    <>
      {items.length > 0 && (
        <View
          role="group"
          aria-label="Needs attention"
          className="rounded-tile border px-3"
          style={{
            backgroundColor: withOpacity(color, 0.07),
            borderColor: withOpacity(color, 0.28),
          }}
        >
          {items.slice(0, STRIP_ROW_COUNT).map((item, index) => (
            <View key={item.id} className={index > 0 ? 'border-t border-border' : ''}>
              {renderRow(item)}
            </View>
          ))}
          {items.length > STRIP_ROW_COUNT && (
            <View className="border-t border-border">
              <Button
                label={`${(items.length - STRIP_ROW_COUNT).toLocaleString()} more need attention`}
                variant="link"
                size="small"
                onPress={() => setIsListOpen(true)}
              />
            </View>
          )}
        </View>
      )}
      {isListOpen ? (
        <BottomSheet
          title="Needs attention"
          isScrollable={false}
          onClose={() => setIsListOpen(false)}
        >
          <QueryList
            result={result}
            subject="these transfers"
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                title="All clear"
                message="Nothing needs attention now."
              />
            }
            renderItem={renderRow}
          />
          {itemSheet}
        </BottomSheet>
      ) : (
        itemSheet
      )}
    </>
  );
}
