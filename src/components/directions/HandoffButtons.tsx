import { useState } from 'react';
import { Platform, View } from 'react-native';
import type { Place } from '../../../domain';
import { useServices } from '../../hooks/useServices';
import { Button } from '../ui';
import { MissingAppSheet } from './MissingAppSheet';
import { GOOGLE_MAPS, WAZE, type NavigationApp } from './navigationApps';

interface HandoffButtonsProps {
  place: Place;
  isDisabled: boolean;
  onHandoff: () => void;
}

export function HandoffButtons({ place, isDisabled, onHandoff }: HandoffButtonsProps) {
  'use memo';
  const { links } = useServices();
  const [missingApp, setMissingApp] = useState<NavigationApp | null>(null);

  async function openApp(app: NavigationApp) {
    onHandoff();
    const isOpened = await links.openUrl(app.getLinks(place, Platform.OS).appUrl);
    if (!isOpened) setMissingApp(app);
  }

  return (
    <View className="flex-row gap-2">
      {[GOOGLE_MAPS, WAZE].map((app) => (
        <Button
          key={app.name}
          label={`Open in ${app.name}`}
          variant="secondary"
          size="small"
          className="shrink grow"
          isDisabled={isDisabled}
          onPress={() => openApp(app)}
        />
      ))}
      {missingApp && (
        <MissingAppSheet
          appName={missingApp.name}
          {...missingApp.getLinks(place, Platform.OS)}
          onClose={() => setMissingApp(null)}
        />
      )}
    </View>
  );
}
