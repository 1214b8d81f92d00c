import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme';

import { Card } from './card';

export function Separator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

/** A card with a separator between each two of its direct children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { paddingVertical: 2 },
  separator: { height: 1, backgroundColor: colors.separator },
}));
