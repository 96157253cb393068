import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors } from '../theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
    notification: colors.badge,
  },
};
