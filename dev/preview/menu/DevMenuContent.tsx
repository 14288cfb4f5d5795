import { useState } from 'react';
import { View } from 'react-native';
import { INBOX_URL } from '@/dev/mail/mailSettings';
import { Button, SegmentedControl, toOptions } from '@/src/components/ui';
import { PermissionSettings } from './PermissionSettings';
import { PhoneSettings } from './PhoneSettings';
import { TestLoginList } from './TestLoginList';

const SECTION_LABELS = { logins: 'Test logins', phone: 'Simulate', permissions: 'Permissions' };

/** Another origin has its own storage, and browsers resolve every `*.localhost` name to loopback. */
function openSecondPhone(): void {
  const { hostname, port } = window.location;
  window.open(`http://${hostname === 'localhost' ? 'second.localhost' : 'localhost'}:${port}`);
}

export function DevMenuContent({ onSignedIn }: { onSignedIn?: () => void }) {
  const [section, setSection] = useState<keyof typeof SECTION_LABELS>('logins');
  const linkProps = { variant: 'secondary', size: 'small', className: 'flex-1' } as const;

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          {...linkProps}
          label="Inbox"
          icon="mail-outline"
          onPress={() => window.open(INBOX_URL)}
        />
        <Button
          {...linkProps}
          label="Second phone"
          icon="phone-portrait-outline"
          onPress={openSecondPhone}
        />
      </View>
      <SegmentedControl
        label="Dev menu section"
        options={toOptions(SECTION_LABELS)}
        value={section}
        onChange={setSection}
      />
      {section === 'logins' && <TestLoginList onSignedIn={onSignedIn} />}
      {section === 'phone' && <PhoneSettings />}
      {section === 'permissions' && <PermissionSettings />}
    </>
  );
}
