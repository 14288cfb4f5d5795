import { createContext, use, type ReactNode, type RefObject } from 'react';
import type FlashMessage from 'react-native-flash-message';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** A sheet is a native window of its own, identified by the toast that it hosts. */
export type ToastRef = RefObject<FlashMessage | null>;

interface Overlays {
  /** Resolves to whether the user confirmed. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  showError: (error: unknown) => void;
  showSuccess: (message: string) => void;
  /** Returns the function that unregisters the sheet. */
  registerSheet: (toastRef: ToastRef) => () => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

/** The open dialog, and the sheet that must draw it. */
export const DialogContext = createContext<{ dialog: ReactNode; hostRef?: ToastRef }>({
  dialog: null,
});

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayProvider.');
  return overlays;
}
