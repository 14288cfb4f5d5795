import { createContext, use, type RefObject } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** `null` omits the button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export interface ToastContent {
  type: 'success' | 'danger';
  message: string;
}

export interface ToastHandle {
  showMessage: (content: ToastContent) => void;
}

/** A sheet is a native window of its own, identified by the toast that it hosts. */
export type ToastRef = RefObject<ToastHandle | null>;

export interface OpenDialog extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
  /** The sheet that must render the dialog, if one is open. */
  hostRef?: ToastRef;
}

interface Overlays {
  /** Resolves to whether the user confirmed. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  showError: (error: unknown) => void;
  showSuccess: (message: string) => void;
  /** Returns the function that unregisters the sheet. */
  registerSheet: (toastRef: ToastRef) => () => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export const DialogContext = createContext<OpenDialog | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayProvider.');
  return overlays;
}
