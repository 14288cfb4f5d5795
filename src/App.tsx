import '@/global.css';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren } from 'react';
import { AppProviders } from './AppProviders';
import { createStore } from './createStore';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { fontAssets } from './theme/fontAssets';

export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createStore(services));
  const [hasFonts, fontError] = useFonts(fontAssets);
  if (!hasFonts && !fontError) return null;

  return (
    <AppProviders services={services} store={store}>
      <StatusBar style="light" />
      <RootNavigator />
      {children}
    </AppProviders>
  );
}
