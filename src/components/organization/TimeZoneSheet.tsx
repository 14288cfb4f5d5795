import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { toSearchKey } from '@/domain';
import { BottomSheet, EmptyState, RadioCard, SearchField } from '@/src/components/ui';
import { listTimeZones } from './timeZones';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 8 };

interface TimeZoneSheetProps {
  value: string;
  onChange: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ value, onChange, onClose }: TimeZoneSheetProps) {
  const [timeZones] = useState(listTimeZones);
  const [searchText, setSearchText] = useState('');
  const searchKey = toSearchKey(searchText);
  const selectedFirst = timeZones
    .filter(({ searchKeys }) => searchKeys.some((key) => key.includes(searchKey)))
    .sort((first, second) => Number(second.id === value) - Number(first.id === value));

  return (
    <BottomSheet title="Time zone" isScrollable={false} onClose={onClose}>
      <View className="px-4 pb-3">
        <SearchField
          label="Search city or country"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={selectedFirst}
        keyExtractor={(timeZone) => timeZone.id}
        renderItem={({ item }) => (
          <View className="pb-2">
            <RadioCard
              title={item.city}
              subtitle={item.description}
              isSelected={item.id === value}
              onPress={() => {
                onClose();
                onChange(item.id);
              }}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matching time zones"
            message="Try your country or its capital."
          />
        }
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </BottomSheet>
  );
}
