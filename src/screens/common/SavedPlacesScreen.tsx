import { useState } from 'react';
import { View } from 'react-native';
import { searchSavedPlaces } from '@/domain';
import { SavedPlaceRow } from '@/src/components/request/place/SavedPlaceRow';
import { useSavedPlaces } from '@/src/components/request/place/useSavedPlaces';
import {
  ActionBar,
  Button,
  EmptyState,
  NavHeader,
  QueryList,
  Screen,
  SearchField,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';

export function SavedPlacesScreen({ navigation, route }: ScreenProps<'SavedPlaces'>) {
  const { organizationId } = route.params;
  const result = useSavedPlaces(organizationId);
  const [searchText, setSearchText] = useState('');
  const hasPlaces = Boolean(result.data?.length);

  return (
    <Screen
      header={<NavHeader title="Saved places" />}
      isScrollable={false}
      footer={
        <ActionBar>
          <Button
            label="Add a place"
            icon="add"
            onPress={() => navigation.navigate('SavedPlace', { organizationId })}
          />
        </ActionBar>
      }
    >
      <QueryList
        result={{ ...result, data: result.data && searchSavedPlaces(result.data, searchText) }}
        isCompact
        subject="saved places"
        header={
          hasPlaces ? (
            <SearchField
              label="Search saved places"
              value={searchText}
              onChangeText={setSearchText}
            />
          ) : undefined
        }
        emptyState={
          hasPlaces ? (
            <EmptyState
              icon="search-outline"
              title="No matching places"
              message="Search by name, address or contact."
            />
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title="No saved places yet"
              message="Save a branch or a dealer with its contact, and pick it with one tap in a request."
            />
          )
        }
        renderItem={(place) => (
          <View className="border-b border-divider">
            <SavedPlaceRow
              place={place}
              onPress={() => navigation.navigate('SavedPlace', { organizationId, place })}
            />
          </View>
        )}
      />
    </Screen>
  );
}
