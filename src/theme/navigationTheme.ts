import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from './colors';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.sheet,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};
