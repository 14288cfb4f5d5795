import type { ComponentType } from 'react';
import type { AuthService } from './AuthService';
import type { CameraService, CameraViewProps, ImageProcessor } from './CameraService';
import type { Database } from './Database';
import type { DateTimePickerProps } from './DateTimePickerProps';
import type {
  AppStateService,
  ClipboardService,
  HapticsService,
  ImageCache,
  LinkService,
  NetworkService,
} from './deviceServices';
import type { DocumentPicker, SharingService } from './documentServices';
import type { FileStore } from './FileStore';
import type { FunctionClient } from './FunctionClient';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationService } from './LocationService';
import type { MapViewProps } from './MapViewProps';
import type { MediaStore } from './MediaStore';

/** What the store, the queues and tracking need. None of it renders. */
export interface CoreServices {
  appState: AppStateService;
  auth: AuthService;
  createId: () => string;
  database: Database;
  fileStore: FileStore;
  functions: FunctionClient;
  imageProcessor: ImageProcessor;
  location: LocationService;
  mediaStore: MediaStore;
  network: NetworkService;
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
  sharing: SharingService;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}
