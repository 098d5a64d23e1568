import { createTheme, ThemeProvider as ElementsThemeProvider } from '@rneui/themed';
import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PALETTES, SchemeContext, type Colors, type Scheme } from './theme';

const elementsColors = (colors: Colors) => ({
  primary: colors.accent,
  background: colors.ground,
  white: colors.surface,
  black: colors.text,
  grey3: colors.muted,
  error: colors.danger,
});

interface Props {
  /** Follows the system when absent. */
  scheme?: Scheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = scheme ?? systemScheme;
  const theme = useMemo(
    () =>
      createTheme({
        mode,
        lightColors: elementsColors(PALETTES.light),
        darkColors: elementsColors(PALETTES.dark),
      }),
    [mode],
  );
  return (
    <SchemeContext value={mode}>
      <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
      <ElementsThemeProvider theme={theme}>{children}</ElementsThemeProvider>
    </SchemeContext>
  );
}
