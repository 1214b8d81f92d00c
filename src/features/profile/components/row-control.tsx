import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Gives the controls of adjacent rows one width: the whole line when they wrap under the title. */
export function RowControl({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.control}>{children}</View>;
}

const styles = StyleSheet.create({ control: { flexGrow: 1, flexBasis: 152, paddingVertical: 2 } });
