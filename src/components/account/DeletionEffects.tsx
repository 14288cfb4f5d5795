import { useSession } from '../../hooks/useSession';
import { Card, IconText, Text } from '../ui';

export function DeletionEffects() {
  const isDriver = useSession().memberships.some((membership) => membership.canDrive);
  return (
    <Card>
      <Text variant="heading" role="heading">
        This can’t be undone
      </Text>
      <IconText
        icon="trash-outline"
        iconColor="danger"
        text="Your profile is deleted, and you leave every organization."
      />
      {isDriver && (
        <IconText
          icon="car-sport-outline"
          iconColor="warning"
          text="Open missions go back to your dispatcher, who gets a draft invoice for work you haven’t billed."
        />
      )}
      <IconText
        icon="archive-outline"
        iconColor="success"
        text="Completed transfers stay with your organizations, with your name on them."
      />
    </Card>
  );
}
