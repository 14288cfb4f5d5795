import { normalizeInviteCode } from '../../../domain';
import { useServices } from '../../hooks/useServices';
import { Button, TextField, useAction, type TextFieldProps } from '../ui';

export function InviteCodeField(props: TextFieldProps) {
  const { clipboard } = useServices();
  const paste = useAction(async () => {
    props.onChangeText?.(normalizeInviteCode(await clipboard.getText()));
  });
  return (
    <TextField
      icon="key-outline"
      size="large"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      trailing={<Button label="Paste" variant="link" size="small" onPress={paste.run} />}
      {...props}
    />
  );
}
