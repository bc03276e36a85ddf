import { StatusBar } from 'expo-status-bar';
import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { getTheme, type ColorScheme, type Theme } from '@/config/theme';

const ThemeContext = createContext(getTheme('light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ColorScheme | 'system' }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={getTheme(scheme)}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Replaces gold with the remembrance colour in `children` while `isActive` is true. */
export function RemembranceScope({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  const { scheme } = useTheme();
  return <ThemeContext value={getTheme(scheme, isActive)}>{children}</ThemeContext>;
}

/** Applies the dark colours to `children`, for content over pictures. */
export function DarkScope({ children }: PropsWithChildren) {
  const { isRemembrance } = useTheme();
  return <ThemeContext value={getTheme('dark', isRemembrance)}>{children}</ThemeContext>;
}

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
