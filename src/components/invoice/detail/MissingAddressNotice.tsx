import { useNavigation } from '@react-navigation/native';
import { getCounterparty, getCounterpartyId, isClientAddressMissing, type Invoice } from '@/domain';
import { Button, Notice } from '@/src/components/ui';

interface MissingAddressNoticeProps {
  draft: Invoice;
  /** Runs before the billing details open, to close a surrounding sheet. */
  onLeave?: () => void;
}

export function MissingAddressNotice({ draft, onLeave }: MissingAddressNoticeProps) {
  const navigation = useNavigation();
  if (!isClientAddressMissing(draft)) return null;
  return (
    <Notice
      color="warning"
      icon="alert-circle"
      title={`${getCounterparty(draft).name} has no billing address`}
      message="Check its country and VAT number too."
    >
      <Button
        label="Add address"
        variant="secondary"
        size="small"
        onPress={() => {
          onLeave?.();
          navigation.navigate('BillingSettings', { organizationId: getCounterpartyId(draft) });
        }}
      />
    </Notice>
  );
}
