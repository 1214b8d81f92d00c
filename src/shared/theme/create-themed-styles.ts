import { StyleSheet } from 'react-native';

import { useTheme } from './theme-provider';
import { themes, type Theme } from './themes';

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(themes.light)),
    dark: StyleSheet.create(createStyles(themes.dark)),
  };

  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
