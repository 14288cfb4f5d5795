/** The picker presents itself when it mounts, and calls exactly one of its two callbacks. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
