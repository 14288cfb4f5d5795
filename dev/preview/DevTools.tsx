import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useOverlays } from '@/src/components/ui';
import type { RootState } from '@/src/createStore';
import { useServices } from '@/src/hooks/useServices';
import { useDevSettings } from './devSettings';
import { DevMenu } from './menu/DevMenu';
import { previewNotice } from './services/previewNotice';
import { startSimulatedGps } from './startSimulatedGps';

/** The parts of the preview that need the app's store or overlays. */
export function DevTools() {
  const services = useServices();
  const store = useStore<RootState>();
  const { showSuccess } = useOverlays();
  const { isMenuVisible } = useDevSettings();

  useEffect(() => previewNotice.subscribe(showSuccess), [showSuccess]);
  useEffect(() => startSimulatedGps(() => store.getState(), services), [services, store]);

  return isMenuVisible && <DevMenu />;
}
