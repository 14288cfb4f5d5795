import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanners } from '../feedback/StatusBanners';

/** The top of a `Screen`. On its own, it keeps a header mounted while its `ScreenBody` changes. */
export function ScreenFrame({ header, children }: PropsWithChildren<{ header?: ReactNode }>) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {header}
      <StatusBanners />
      {children}
    </View>
  );
}

const VARIANT_CLASSES = { raised: 'border-t border-border bg-sheet', plain: 'bg-background' };

const CONTENT_STYLE = { flexGrow: 1, gap: 16, padding: 16, paddingTop: 4 };

/** The space between the focused field and the keyboard, for the field's error message. */
export const FOCUSED_FIELD_MARGIN = 56;

interface ScreenBodyProps {
  /** Pinned to the bottom. It follows the keyboard, except on a tab, where it would cover results. */
  footer?: ReactNode;
  /** Pass `false` for content that scrolls itself, which then also sets its own padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

function useHasTabBar(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** Returns the home indicator's height, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useHasTabBar() ? 0 : bottom;
}

export function ScreenBody({ footer, isScrollable = true, children }: ScreenBodyProps) {
  const bottomInset = useBottomInset();
  const hasTabBar = useHasTabBar();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={{ flex: 1 }}
          contentContainerStyle={CONTENT_STYLE}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          enabled={!hasTabBar}
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Owns every screen's safe area, scrolling, keyboard avoidance and offline banner. */
export function Screen({ header, ...bodyProps }: ScreenBodyProps & { header?: ReactNode }) {
  return (
    <ScreenFrame header={header}>
      <ScreenBody {...bodyProps} />
    </ScreenFrame>
  );
}

type ActionBarProps = PropsWithChildren<{ variant?: keyof typeof VARIANT_CLASSES }>;

/** Holds a screen's main action, as its `footer`. */
export function ActionBar({ variant = 'raised', children }: ActionBarProps) {
  const bottomInset = useBottomInset();
  return (
    <View className={VARIANT_CLASSES[variant]} style={{ paddingBottom: bottomInset }}>
      <View className="gap-2 px-4 py-3">{children}</View>
    </View>
  );
}
