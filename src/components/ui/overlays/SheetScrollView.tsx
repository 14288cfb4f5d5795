import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { FOCUSED_FIELD_MARGIN } from '../structure/Screen';

/** The keyboard shrinks a sheet, so this scrolls the focused field back into the viewport. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);

  function scrollToFocusedField(viewportHeight: number) {
    if (!focusedFieldRef.current || !contentRef.current) return;
    const fieldBottom =
      focusedFieldRef.current.getBoundingClientRect().bottom -
      contentRef.current.getBoundingClientRect().top;
    const y = fieldBottom + FOCUSED_FIELD_MARGIN - viewportHeight;
    if (y > 0) scrollViewRef.current?.scrollTo({ y });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => scrollToFocusedField(event.nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        className="gap-4 px-4 pb-4"
        onFocus={(event) => (focusedFieldRef.current = event.target)}
        onBlur={() => (focusedFieldRef.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
