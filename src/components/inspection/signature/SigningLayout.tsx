import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { SentencePart } from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import { useIsShortWindow } from '@/src/hooks/driver/useIsShortWindow';
import { SEVERITY_COLORS } from '../condition/ConditionHeadline';
import { SignaturePad, type SignaturePadProps } from './SignaturePad';

const CONTENT_STYLE = { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 4 };

/** The space under the focused field for the action bar and an error message. */
const FOCUSED_FIELD_MARGIN = 136;
const MIN_HIDDEN_HEIGHT = 32;

/** In a short window the sentence is smaller, so that all of it fits above the pad. */
function SignedSentence({ parts }: { parts: readonly SentencePart[] }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Text variant={isShortWindow ? 'label' : 'body'} color="textSecondary" className="pb-1">
      {parts.map(({ text, emphasis }, index) =>
        emphasis ? (
          <Text
            key={index}
            variant={isShortWindow ? 'labelStrong' : 'bodyStrong'}
            color={emphasis === 'fact' ? 'text' : SEVERITY_COLORS[emphasis]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface SigningLayoutProps {
  sentence: readonly SentencePart[];
  pad: SignaturePadProps;
  children: ReactNode;
}

/**
 * Scrolls `sentence` and `children` above a pinned signature pad, and returns to `sentence` when a
 * stroke starts. It fills a `Screen` that does not scroll.
 */
export function SigningLayout({ sentence, pad, children }: SigningLayoutProps) {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  // On a small phone the pad hides whole fields, with nothing else to show that they exist.
  const hasHiddenContent = !hasScrolled && contentHeight - viewportHeight > MIN_HIDDEN_HEIGHT;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        style={{ flex: 1 }}
        contentContainerStyle={CONTENT_STYLE}
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={() => setHasScrolled(true)}
      >
        <SignedSentence parts={sentence} />
        {children}
      </KeyboardAwareScrollView>
      <View className="px-4 pb-2 pt-1">
        <SignaturePad {...pad} onStrokeStart={() => scrollViewRef.current?.scrollTo({ y: 0 })} />
        {hasHiddenContent && (
          <View
            aria-hidden
            className="absolute -top-3 flex-row items-center gap-1 self-center rounded-full border border-accent bg-selected px-3 py-1"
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
