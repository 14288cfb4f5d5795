import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

const CONTENT_STYLE = { gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 8 };

/** Room under the focused field for the action bar and an error message. */
const FOCUSED_FIELD_MARGIN = 136;

/** Scrolls `children` above a pinned signature pad. It fills a `Screen` that does not scroll. */
export function SigningLayout({ pad, children }: { pad: ReactNode; children: ReactNode }) {
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={CONTENT_STYLE}
        bottomOffset={FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
      >
        {children}
      </KeyboardAwareScrollView>
      <View className="gap-2 px-4 pb-3 pt-2">{pad}</View>
    </>
  );
}
