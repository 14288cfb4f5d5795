import { AppError } from '../../../domain';
import { useServices } from '../../hooks/useServices';
import { BottomSheet, Button, Text, useAction } from '../ui';
import type { NavigationLinks } from './navigationApps';

interface MissingAppSheetProps extends Pick<NavigationLinks, 'webUrl' | 'installUrl'> {
  appName: string;
  onClose: () => void;
}

export function MissingAppSheet({ appName, webUrl, installUrl, onClose }: MissingAppSheetProps) {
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
