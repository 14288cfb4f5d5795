import type { Organization } from '../../../domain';
import { usePhoneCall } from '../mission/usePhoneCall';
import { Button, Card, DetailRow } from '../ui';
import { getTimeZoneCity } from './timeZones';

export function OrganizationDetailsCard({ organization }: { organization: Organization }) {
  const { phone, address, taxId, timeZone } = organization;
  const callPhone = usePhoneCall();
  return (
    <Card>
      <DetailRow label="Address" value={address} />
      <DetailRow label="VAT or tax ID" value={taxId} />
      <DetailRow label="Time zone" value={getTimeZoneCity(timeZone)} />
      {phone !== null && (
        <Button
          label={`Call ${phone}`}
          icon="call"
          variant="secondary"
          size="small"
          onPress={() => callPhone(phone)}
        />
      )}
    </Card>
  );
}
