import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Icon, Text } from '@/src/components/ui';

const CONTENT_STYLE = { gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 };

/** Room under the focused field for the action bar and an error message. */
const FOCUSED_FIELD_MARGIN = 136;
const MIN_HIDDEN_HEIGHT = 32;

/** Scrolls `children` above a pinned signature pad. It fills a `Screen` that does not scroll. */
export function SigningLayout({ pad, children }: { pad: ReactNode; children: ReactNode }) {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  // On a small phone the pad hides whole fields, with nothing else to show that they exist.
  const hasHiddenContent = !hasScrolled && contentHeight - viewportHeight > MIN_HIDDEN_HEIGHT;

  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={CONTENT_STYLE}
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={() => setHasScrolled(true)}
      >
        {children}
      </KeyboardAwareScrollView>
      <View className="gap-2 px-4 pb-3 pt-2">
        {pad}
        {hasHiddenContent && (
          <View
            aria-hidden
            className="absolute -top-5 flex-row items-center gap-1 self-center rounded-full border border-accent bg-selected px-3 py-1"
            style={{ pointerEvents: 'none' }}
          >
            <Text variant="captionStrong">Scroll for more</Text>
            <Icon name="chevron-down" size={14} color="text" />
          </View>
        )}
      </View>
    </>
  );
}
