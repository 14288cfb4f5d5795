import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { FOCUSED_FIELD_MARGIN } from '../structure/Screen';
import { SheetModal } from './SheetModal';

/** The keyboard shrinks a sheet, so this scrolls the focused field back into the viewport. */
function SheetScrollView({ children }: PropsWithChildren) {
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

export interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Pass `false` for a list or a map: the sheet takes the full height and adds no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Open while mounted. To open a sheet from a sheet, render it among the first one's children. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetModal label={title} isFullHeight={!isScrollable} onClose={onClose}>
      <View
        className="shrink grow rounded-t-sheet border border-b-0 border-border bg-sheet"
        style={{ paddingBottom: bottom }}
      >
        <View className="flex-row items-center gap-3 px-4 pb-3 pt-5">
          <View className="flex-1">
            <Text variant="title" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="label" color="textMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {isScrollable ? (
          <SheetScrollView>{children}</SheetScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
      </View>
    </SheetModal>
  );
}
