import { useDeferredValue, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard, Modal } from 'react-native';
import { getErrorMessage, toAppErrorData } from '@/domain';
import { useServices } from '@/src/hooks/useServices';
import { ConfirmDialog } from './ConfirmDialog';
import {
  DialogContext,
  OverlayContext,
  type Confirmation,
  type OpenDialog,
  type ToastRef,
  type ToastHandle,
} from './OverlayContext';
import { TapShield, TapShieldProvider } from './TapShield';
import { Toast } from './Toast';

/**
 * Provides dialogs and toasts. iOS presents one modal at a time and draws nothing over it, so while
 * a sheet is open, that sheet hosts dialogs and errors.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const { errorReporter, haptics } = useServices();
  const rootToastRef = useRef<ToastHandle>(null);
  const sheetToastRefs = useRef<ToastRef[]>([]);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const rootDialog = dialog?.hostRef ? null : dialog;
  // The modal unmounts one render later than its dialog, so consecutive dialogs share it.
  const previousRootDialog = useDeferredValue(rootDialog);

  const overlays = useMemo(
    () => ({
      confirm: (confirmation: Confirmation) =>
        new Promise<boolean>((resolve) => {
          const onAnswer = (isConfirmed: boolean) => {
            setDialog(null);
            resolve(isConfirmed);
          };
          Keyboard.dismiss();
          setDialog({ ...confirmation, onAnswer, hostRef: sheetToastRefs.current.at(-1) });
        }),
      showError: (error: unknown) => {
        errorReporter.reportError(error, 'action');
        const toastRef = sheetToastRefs.current.at(-1) ?? rootToastRef;
        const message = getErrorMessage(toAppErrorData(error).code);
        toastRef.current?.showMessage({ type: 'danger', message });
        haptics.playFeedback('error');
      },
      showSuccess: (message: string) => {
        rootToastRef.current?.showMessage({ type: 'success', message });
        haptics.playFeedback('success');
      },
      registerSheet: (toastRef: ToastRef) => {
        sheetToastRefs.current.push(toastRef);
        return () => {
          sheetToastRefs.current = sheetToastRefs.current.filter((other) => other !== toastRef);
        };
      },
    }),
    [errorReporter, haptics],
  );

  return (
    <OverlayContext value={overlays}>
      <TapShieldProvider>
        <DialogContext value={dialog}>{children}</DialogContext>
        {(rootDialog ?? previousRootDialog) && (
          <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={rootDialog?.title}
            onRequestClose={() => rootDialog?.onAnswer(false)}
          >
            {rootDialog && <ConfirmDialog {...rootDialog} />}
            <TapShield />
          </Modal>
        )}
        <Toast ref={rootToastRef} />
        <TapShield />
      </TapShieldProvider>
    </OverlayContext>
  );
}
