import { formatMoney, type Mission } from '@/domain';
import { IconTile, ListCard, ListRow, Section, Text } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryMissionPrice } from '@/src/store/queries/missionQueries';
import { ContactRow } from '../ContactRow';

/** Lists the driver, their fee and the dispatch office. It omits the user's own contact row. */
export function CarrierSection({ mission }: { mission: Mission }) {
  const { appRole, membership } = useActiveRole();
  const isDispatcher = appRole === 'dispatcher';
  const isAssignedDriver = appRole === 'driver' && membership.userId === mission.driverId;
  const hasFee = mission.driverId !== null && mission.status !== 'cancelled';
  const canSeeFee = hasFee && (isDispatcher || isAssignedDriver);
  const price = useDocument(canSeeFee ? queryMissionPrice(mission.id) : null).data;
  if (isDispatcher && mission.driverName === null) return null;

  return (
    <Section title="Carrier">
      <ListCard>
        {mission.driverName !== null && !isAssignedDriver && (
          <ContactRow name={mission.driverName} description="Driver" phone={mission.driverPhone} />
        )}
        {!isDispatcher && (
          <ContactRow
            name={mission.logisticsOrgName}
            description="Dispatch"
            phone={mission.dispatchPhone}
          />
        )}
        {price && (
          <ListRow
            title={isAssignedDriver ? 'Your fee' : 'Driver’s fee'}
            leading={<IconTile icon="wallet" color="success" />}
            trailing={
              <Text variant="heading">{formatMoney(price.priceCents, price.currency)}</Text>
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
