import type { Mission } from '@/domain';
import { ListCard, Section } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { ContactRow } from '../ContactRow';

/** Lists the driver and the dispatch office. It omits the user's own row. */
export function CarrierSection({ mission }: { mission: Mission }) {
  const { appRole, membership } = useActiveRole();
  const isDispatcher = appRole === 'dispatcher';
  const isAssignedDriver = appRole === 'driver' && membership.userId === mission.driverId;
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
      </ListCard>
    </Section>
  );
}
