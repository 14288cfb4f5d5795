import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, IconTile, Text } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';
import { useIsFormerDriver } from './accountHooks';

interface SignedInCardProps {
  hasAccountLinks: boolean;
  hasIcon: boolean;
}

/** Shows the address that an invite must be sent to. */
export function SignedInCard({ hasAccountLinks, hasIcon }: SignedInCardProps) {
  const navigation = useNavigation();
  const { user } = useSession();
  const isFormerDriver = useIsFormerDriver();

  return (
    <View className="items-center rounded-card border border-dashed border-borderStrong bg-card p-4">
      {hasIcon && (
        <View className="py-3">
          <IconTile icon="mail-unread-outline" size="large" />
        </View>
      )}
      <Text variant="label" color="textMuted">
        Signed in as
      </Text>
      <Text variant="bodyStrong" className="self-stretch text-center">
        {user.email}
      </Text>
      {hasAccountLinks && (
        <View className="-mb-3 flex-row flex-wrap justify-center gap-x-6 self-stretch">
          <Button
            label="Your account"
            variant="link"
            size="small"
            onPress={() => navigation.navigate('Account')}
          />
          {isFormerDriver && (
            <Button
              label="Your invoices"
              variant="link"
              size="small"
              onPress={() => navigation.navigate('DriverInvoices')}
            />
          )}
        </View>
      )}
    </View>
  );
}
