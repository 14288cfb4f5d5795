import type { ComponentType } from 'react';
import type {
  AuthService,
  ErrorReporter,
  FunctionClient,
  MediaStore,
  ServerClock,
} from './backendServices';
import type { CameraService, CameraViewProps, ImageProcessor } from './CameraService';
import type { Database } from './Database';
import type {
  AppStateService,
  BackgroundSync,
  ClipboardService,
  DateTimePickerProps,
  DocumentPicker,
  HapticsService,
  ImageCache,
  LinkService,
  NetworkService,
  NotificationService,
  SharingService,
} from './deviceServices';
import type { LocationService } from './LocationService';
import type { MapViewProps } from './MapViewProps';
import type { FileStore, KeyValueStorage } from './storageServices';

/** What the store, the queues and tracking need. None of it renders. */
export interface CoreServices {
  appState: AppStateService;
  auth: AuthService;
  backgroundSync: BackgroundSync;
  createId: () => string;
  database: Database;
  errorReporter: ErrorReporter;
  fileStore: FileStore;
  functions: FunctionClient;
  imageProcessor: ImageProcessor;
  location: LocationService;
  mediaStore: MediaStore;
  network: NetworkService;
  notifications: NotificationService;
  serverClock: ServerClock;
  storage: KeyValueStorage;
}

/** Every capability of the phone and the backend. Each entry point builds its own. */
export interface Services extends CoreServices {
  camera: CameraService;
  clipboard: ClipboardService;
  documentPicker: DocumentPicker;
  haptics: HapticsService;
  imageCache: ImageCache;
  links: LinkService;
  privacyPolicyUrl: string;
  sharing: SharingService;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
