import { useState } from 'react';
import { Platform, View } from 'react-native';
import { AppError, type Place } from '@/domain';
import { BottomSheet, Button, Text, useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { GOOGLE_MAPS, WAZE, type NavigationApp, type NavigationLinks } from './navigationApps';

interface MissingAppSheetProps extends Pick<NavigationLinks, 'webUrl' | 'installUrl'> {
  appName: string;
  onClose: () => void;
}

function MissingAppSheet({ appName, webUrl, installUrl, onClose }: MissingAppSheetProps) {
  const { links } = useServices();
  const openLink = useAction(async (url: string) => {
    if (!(await links.openUrl(url))) throw new AppError('unexpected', `No app handles ${url}.`);
    onClose();
  });

  return (
    <BottomSheet
      title={`${appName} isn’t installed`}
      onClose={onClose}
      footer={
        <>
          <Button
            label={`Install ${appName}`}
            icon="download-outline"
            variant="secondary"
            onPress={() => openLink.run(installUrl)}
          />
          <Button
            label="Open in browser"
            icon="globe-outline"
            onPress={() => openLink.run(webUrl)}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {`Install ${appName}, or open the same route on the web instead.`}
      </Text>
    </BottomSheet>
  );
}

interface HandoffButtonsProps {
  place: Place;
  isDisabled?: boolean;
  onHandoff?: () => void;
}

export function HandoffButtons({ place, isDisabled, onHandoff }: HandoffButtonsProps) {
  const { links } = useServices();
  const [missingApp, setMissingApp] = useState<NavigationApp | null>(null);

  async function openApp(app: NavigationApp) {
    onHandoff?.();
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
