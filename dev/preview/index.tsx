import { registerRootComponent } from 'expo';
import { App } from '@/src/App';
import { createStore } from '@/src/createStore';
import { clearPreviousRun } from './clearPreviousRun';
import { createPreviewServices } from './createPreviewServices';
import { DevTools } from './DevTools';
import { blockExternalImages } from './services/blockExternalImages';
import { blockRequestsWhileOffline } from './services/blockRequestsWhileOffline';
import './preview.css';

clearPreviousRun();
blockExternalImages();
blockRequestsWhileOffline();

void createPreviewServices().then((services) => {
  const store = createStore(services);
  registerRootComponent(() => (
    <App services={services} store={store}>
      <DevTools />
    </App>
  ));
});
