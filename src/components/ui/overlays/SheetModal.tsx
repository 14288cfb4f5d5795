import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from './ConfirmDialog';
import { DialogContext, useOverlays, type ToastHandle } from './OverlayContext';
import { TapShield } from './TapShield';
import { Toast } from './Toast';

interface SheetProps {
  label: string;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** One sheet's scrim, entrance animation and keyboard avoidance. */
function SheetLayer({ sheet, isCovered }: { sheet: SheetProps; isCovered: boolean }) {
  const { isFullHeight, onClose, children } = sheet;
  const { top } = useSafeAreaInsets();
  const offsetY = useSharedValue(64);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: 180 })), [offsetY]);

  return (
    <View className="absolute inset-0" aria-hidden={isCovered} collapsable={false}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-scrim/70"
        onPress={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 16 }}
      >
        <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, entranceStyle]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

type SheetsById = Record<string, SheetProps>;
type SetSheets = Dispatch<SetStateAction<SheetsById>>;

const NestedSheetsContext = createContext<SetSheets | null>(null);

/** Renders `sheet`, the sheets nested in it, and their dialogs and toasts. */
function SheetHost({ sheet }: { sheet: SheetProps }) {
  const { registerSheet } = useOverlays();
  const toastRef = useRef<ToastHandle>(null);
  useEffect(() => registerSheet(toastRef), [registerSheet]);
  const openDialog = use(DialogContext);
  const dialog = openDialog?.hostRef === toastRef ? openDialog : null;

  const [nestedSheets, setNestedSheets] = useState<SheetsById>({});
  const topSheet = Object.values(nestedSheets).at(-1) ?? sheet;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topSheet.label}
      onRequestClose={dialog ? () => dialog.onAnswer(false) : topSheet.onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <NestedSheetsContext value={setNestedSheets}>
          {Object.entries({ root: sheet, ...nestedSheets }).map(([id, layerSheet]) => (
            <SheetLayer key={id} sheet={layerSheet} isCovered={layerSheet !== topSheet} />
          ))}
        </NestedSheetsContext>
        {dialog && <ConfirmDialog {...dialog} />}
        <Toast ref={toastRef} />
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPortal({ sheet, setSheets }: { sheet: SheetProps; setSheets: SetSheets }) {
  const id = useId();
  useLayoutEffect(
    () => setSheets((sheets) => ({ ...sheets, [id]: sheet })),
    [id, sheet, setSheets],
  );
  useLayoutEffect(
    () => () => setSheets(({ [id]: _closedSheet, ...openSheets }) => openSheets),
    [id, setSheets],
  );
  return null;
}

/**
 * Nested sheets share one native modal. If two stacked modals unmount in the same commit, iOS can
 * dismiss only the inner one, and the outer one then blocks the app.
 */
export function SheetModal(sheet: SheetProps) {
  const setSheets = use(NestedSheetsContext);
  return setSheets ? (
    <SheetPortal sheet={sheet} setSheets={setSheets} />
  ) : (
    <SheetHost sheet={sheet} />
  );
}
