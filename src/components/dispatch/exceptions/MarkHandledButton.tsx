import { Button, useAction } from '@/src/components/ui';

interface MarkHandledButtonProps {
  /** Tells this button apart from those of a mission's other notices. */
  subject: string;
  onMark: () => Promise<unknown>;
}

export function MarkHandledButton({ subject, onMark }: MarkHandledButtonProps) {
  const marking = useAction(onMark);
  return (
    <Button
      label="Mark as handled"
      accessibilityLabel={`Mark as handled: ${subject}`}
      variant="secondary"
      size="small"
      className="grow"
      isLoading={marking.isRunning}
      onPress={marking.run}
    />
  );
}
