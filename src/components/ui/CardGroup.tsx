import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from './Card';

/** A card that draws a divider between its children. */
export function CardGroup({ children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: SPACING.card, backgroundColor: colors.border },
}));
