import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Modal } from 'react-native';
import type FlashMessage from 'react-native-flash-message';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmDialog } from './ConfirmDialog';
import { DialogContext, useOverlays } from './OverlayContext';
import { SheetLayer, type SheetProps } from './SheetLayer';
import { Toast } from './Toast';

type SheetsById = Record<string, SheetProps>;
type SetSheets = Dispatch<SetStateAction<SheetsById>>;

const NestedSheetsContext = createContext<SetSheets | null>(null);

/** Renders `sheet`, the sheets nested in it, and their dialogs and toasts. */
function SheetHost({ sheet }: { sheet: SheetProps }) {
  const { registerSheet } = useOverlays();
  const toastRef = useRef<FlashMessage>(null);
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
