import type { LocalFile } from './storageServices';

export type Unsubscribe = () => void;

/** `undetermined` means that the system will still prompt; `denied`, that only Settings can grant. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NetworkService {
  /** Reports the current value, then each change. A connection may still pass no traffic. */
  watchConnection: (onChange: (isNetworkConnected: boolean) => void) => Unsubscribe;
}

export interface AppStateService {
  watchForeground: (onForeground: () => void) => Unsubscribe;
}

export interface LinkService {
  /** Resolves to `false` if no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Reports the URL that launched the app, if any, and then each one that reopens it. */
  watchIncomingUrls: (onUrl: (url: string) => void) => Unsubscribe;
}

export interface ClipboardService {
  getText: () => Promise<string>;
}

export interface HapticsService {
  playFeedback: (type: 'selection' | 'impact' | 'success' | 'error') => void;
}

export interface ImageCache {
  /** Resolves to the file of an image that was displayed under `cacheKey`, or `null`. */
  findFile: (cacheKey: string) => Promise<LocalFile | null>;
}

interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  readBase64: () => Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to `null` if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface SharingService {
  shareText: (text: string) => Promise<void>;
  shareCsv: (csv: string, fileName: string) => Promise<void>;
  /** Downloads the PDF at `url` and opens the share sheet. */
  sharePdf: (url: string, fileName: string) => Promise<void>;
  printPdf: (url: string, fileName: string) => Promise<void>;
}

/** The picker presents itself when it mounts, and calls exactly one of its two callbacks. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface BackgroundSync {
  /** Has the system run the entry point's sync task periodically. Safe to repeat. */
  schedule: () => Promise<void>;
  cancel: () => Promise<void>;
}

export interface LocalNotification {
  title: string;
  body: string;
  showAt: number;
}

/** Notifications that the phone schedules for itself. There is no push service. */
export interface NotificationService {
  /** Prompts only if the system still would. */
  requestPermission: () => Promise<void>;
  replaceScheduled: (notifications: readonly LocalNotification[]) => Promise<void>;
}
