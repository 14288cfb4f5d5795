import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { AppStartListening } from '../store/createStore';
import { startMissionListeners } from './missions/startMissionListeners';
import { startPersistenceListener } from './outbox/startPersistenceListener';
import { commandWorker } from './queue/commandWorker';
import { fileWorker } from './queue/fileWorker';
import { startWorker } from './queue/startWorker';
import { uploadWorker } from './queue/uploadWorker';

export function startSyncListeners(startListening: AppStartListening, storage: KeyValueStorage) {
  startPersistenceListener(startListening, storage);
  startMissionListeners(startListening);
  startWorker(startListening, commandWorker);
  startWorker(startListening, fileWorker);
  startWorker(startListening, uploadWorker);
}
