import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { createThemedStyles } from './useTheme';

interface CardProps {
  children: ReactNode;
}

export function Card({ children }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.rounded, styles.padded]}>{children}</View>;
}

/** The dark card for a screen's main figures. */
export function EmphasisCard({ children }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.emphasis, styles.rounded, styles.padded]}>{children}</View>;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.rounded]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export interface ListPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list; adjacent rows look like a single `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: CardProps & ListPosition): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        isFirst ? styles.firstItem : styles.laterItem,
        isLast && styles.lastItem,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  emphasis: { backgroundColor: colors.emphasisSurface },
  rounded: { borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  laterItem: { borderTopWidth: 0 },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
