import '@/global.css';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { AppProviders, type AppProvidersProps } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { fontAssets } from './theme/fontAssets';

export function App({ services, store, children }: AppProvidersProps) {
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
