import { useNavigation } from '@react-navigation/native';
import { useHasDraft } from '../../hooks/driver/useHasDraft';
import { getExpenseDraftKey } from '../driver/draftKeys';
import { Button, type ButtonProps } from '../ui';

interface AddExpenseButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  missionId: string;
}

export function AddExpenseButton({ missionId, ...buttonProps }: AddExpenseButtonProps) {
  const navigation = useNavigation();
  const hasDraft = useHasDraft(getExpenseDraftKey(missionId));
  return (
    <Button
      label={hasDraft ? 'Finish expense draft' : 'Add expense'}
      icon={hasDraft ? 'create-outline' : 'add'}
      onPress={() => navigation.navigate('Expense', { missionId })}
      {...buttonProps}
    />
  );
}
