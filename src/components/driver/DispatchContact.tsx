import type { Mission } from '@/domain';
import { ContactRow } from '@/src/components/mission/ContactRow';

interface DispatchContactProps {
  mission: Mission;
  description?: string;
}

export function DispatchContact({ mission, description = 'Dispatch' }: DispatchContactProps) {
  return (
    <ContactRow
      name={mission.logisticsOrgName}
      description={description}
      phone={mission.dispatchPhone}
    />
  );
}
