import type { LocalFile } from './FileStore';

export type Unsubscribe = () => void;

/** `undetermined` means that the system will still prompt; `denied`, that only Settings can grant. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NetworkService {
  /** Reports the current value, then each change. A link may still pass no traffic. */
  watchLink: (onChange: (hasLink: boolean) => void) => Unsubscribe;
}

export interface AppStateService {
  watchForeground: (onForeground: () => void) => Unsubscribe;
}

export interface LinkService {
  /** Resolves to `false` if no installed app handles `url`. */
  openUrl: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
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
