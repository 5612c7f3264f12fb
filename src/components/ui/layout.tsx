import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACING } from '../../config/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
  /** Takes the width of its content, or less if the parent row has no more. */
  isShrinkable?: boolean;
}

export function Column({ gap, isFlexible, isShrinkable, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      style={[
        gap && gapStyles[gap],
        isFlexible && styles.flexible,
        isShrinkable && styles.shrinkable,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', style, ...props }: ColumnProps): ReactNode {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

/** A row whose children move to the next line when they do not fit. */
export function WrapRow({ style, ...props }: ColumnProps): ReactNode {
  return <Row style={[styles.wrapping, style]} {...props} />;
}

/** A wrapping row with its first child at the start and its last child at the end. */
export function SplitRow({ style, ...props }: ColumnProps): ReactNode {
  return <WrapRow style={[styles.split, style]} {...props} />;
}

interface TextColumnProps {
  /** At the default text size. */
  minWidth?: number;
  children: ReactNode;
}

/** The text of a `WrapRow`. Its siblings move to the next line rather than leave it too narrow. */
export function TextColumn({ minWidth = 120, children }: TextColumnProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.cell, { width: minWidth * fontScale }]}>{children}</View>;
}

interface GridProps {
  columnCount: 2 | 3;
  children: ReactNode;
}

/** Equal columns. A cell whose content is wider, as with large text, pushes the next one down. */
export function Grid({ columnCount, children }: GridProps): ReactNode {
  const widthStyle = columnCount === 2 ? styles.half : styles.third;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, styles.gridCell, widthStyle]}>{child}</View>,
      )}
    </View>
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACING).map(([name, size]) => [name, { rowGap: size, columnGap: size }]),
  ),
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between', rowGap: 0 },
  // The gap is padding, so that percentage widths give columns that align from card to card.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    rowGap: SPACING.md,
  },
  half: { minWidth: '49.9%' },
  third: { minWidth: '33.3%' },
  gridCell: { paddingHorizontal: SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
