import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { isCoordinateText, MAX_PLACE_TEXT_LENGTH } from '@/domain';
import { Button, SearchField, useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { PlaceResults, type PlaceResultsProps } from './PlaceResults';

interface PlaceSearchProps extends Omit<PlaceResultsProps, 'text'> {
  /** Receives the address typed so far. */
  onOpenMap: (address: string) => void;
  /** Drawn above and under the results until the user types. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** One search box for saved places, addresses, airports, coordinates and maps links. */
export function PlaceSearch({ onOpenMap, header, footer, ...resultProps }: PlaceSearchProps) {
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const paste = useAction(async () => {
    const clipboardText = await clipboard.getText();
    setText(clipboardText.slice(0, MAX_PLACE_TEXT_LENGTH));
  });

  return (
    <>
      <View className="gap-2 px-4 pb-3">
        <SearchField
          autoFocus
          label="Search places"
          placeholder="Address, airport or maps link"
          maxLength={MAX_PLACE_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <View className="flex-row gap-2">
          <Button
            label="Choose on map"
            icon="map-outline"
            variant="secondary"
            size="small"
            className="shrink grow"
            onPress={() => onOpenMap(isCoordinateText(text) ? '' : text)}
          />
          <Button
            label="Paste"
            icon="clipboard-outline"
            variant="secondary"
            size="small"
            className="grow"
            onPress={paste.run}
          />
        </View>
      </View>
      <ScrollView
        contentContainerClassName="gap-4 px-4 pb-4"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {text === '' && header}
        <PlaceResults text={text} {...resultProps} />
        {text === '' && footer}
      </ScrollView>
    </>
  );
}
