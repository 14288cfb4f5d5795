import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { BottomSheet, Icon, Text } from '@/src/components/ui';
import { DevMenuContent } from './DevMenuContent';

const TITLE = 'Dev menu';
const MIN_PANEL_WINDOW_WIDTH = 860;

/** A panel beside the app on a desktop, and a bar above it otherwise. preview.css reserves the space. */
export function DevMenu() {
  const { width } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  if (width >= MIN_PANEL_WINDOW_WIDTH) {
    return (
      <aside className="dev-panel" aria-label={TITLE}>
        <ScrollView contentContainerClassName="gap-4 py-4">
          <Text variant="heading">{TITLE}</Text>
          <DevMenuContent />
        </ScrollView>
      </aside>
    );
  }
  return (
    <>
      <button className="dev-bar" onClick={() => setIsSheetOpen(true)}>
        <Text variant="caption" color="textSecondary">
          {TITLE}
        </Text>
        <Icon name="chevron-down" size={14} />
      </button>
      {isSheetOpen && (
        <BottomSheet title={TITLE} isScrollable={false} onClose={closeSheet}>
          <ScrollView contentContainerClassName="gap-4 px-4 pb-4">
            <DevMenuContent onSignedIn={closeSheet} />
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}
