import type { Membership } from '../../../../domain';
import type { QueryResult } from '../../../hooks/data/QueryResult';
import { ContactRow } from '../../mission/ContactRow';
import { BottomSheet, EmptyState, ListCard, QueryList } from '../../ui';

interface FreeDriversSheetProps {
  result: QueryResult<Membership[]>;
  onClose: () => void;
}

export function FreeDriversSheet({ result, onClose }: FreeDriversSheetProps) {
  return (
    <BottomSheet title="Drivers free now" isScrollable={false} onClose={onClose}>
      <QueryList
        result={result}
        subject="drivers"
        emptyState={
          <EmptyState
            icon="people-outline"
            title="Nobody is free"
            message="You can invite more drivers in the Manage tab."
          />
        }
        renderItem={({ fullName, email, phone }) => (
          <ListCard>
            <ContactRow name={fullName} description={phone ?? email} phone={phone} />
          </ListCard>
        )}
      />
    </BottomSheet>
  );
}
