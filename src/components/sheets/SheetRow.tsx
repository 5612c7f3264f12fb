import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '../../config/theme';
import { getSheetTitle, type Sheet } from '../../services/sheets/sheetSchema';
import { AREA, formatQuantity } from '../../utils/quantities';
import { joinParts } from '../../utils/text';
import { formatDate } from '../../utils/timestamps';
import { useFormatOptions } from '../app/useFormatOptions';
import { FormulationBadge } from '../catalog/FormulationBadge';
import { useStackNavigation } from '../navigation/routes';
import { ListCardItem, type ListPosition } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, SplitRow, WrapRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useTheme';
import { useSheetMenu } from './useSheetMenu';

const MAX_BADGE_COUNT = 5;

export const SheetRow = memo(function SheetRow({
  sheet,
  ...position
}: ListPosition & { sheet: Sheet }): ReactNode {
  const navigation = useStackNavigation();
  const options = useFormatOptions();
  const styles = useStyles();
  const { openMenu, confirmDeletion } = useSheetMenu(sheet);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const title = getSheetTitle(sheet);
  const label = joinParts([title, sheet.fieldName], ', ');
  const area = formatQuantity(sheet.fieldSizeAc, AREA, options);
  const badgeCount = sheet.lines.length > MAX_BADGE_COUNT ? MAX_BADGE_COUNT - 1 : MAX_BADGE_COUNT;
  const details = joinParts([sheet.fieldName, formatDate(sheet.updatedAt)]);

  // FlashList recycles rows, and a recycled row would stay swiped open.
  useLayoutEffect(() => swipeableRef.current?.reset(), [sheet.id]);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    void confirmDeletion();
  }

  const deleteHint = (
    <View aria-hidden style={styles.deleteHint}>
      <Icon name="trash-can-outline" color="onDanger" />
    </View>
  );

  return (
    <ListCardItem {...position}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={() => deleteHint}
        onSwipeableOpen={handleSwipe}
      >
        <View style={styles.row}>
          <Touchable
            aria-label={label}
            accessibilityHint={joinParts([area, details])}
            onPress={() => navigation.navigate('SheetEditor', { sheetId: sheet.id })}
            style={styles.summary}
          >
            <Column>
              <SplitRow>
                <Text variant="title">{title}</Text>
                <Text variant="amount">{area}</Text>
              </SplitRow>
              <Text variant="secondary" color="textMuted">
                {details}
              </Text>
            </Column>
            <WrapRow gap="xs">
              {sheet.lines.slice(0, badgeCount).map(({ product }, index) => (
                <FormulationBadge key={index} product={product} />
              ))}
              {sheet.lines.length > badgeCount && (
                <Text variant="label" color="textMuted">
                  +{sheet.lines.length - badgeCount}
                </Text>
              )}
            </WrapRow>
          </Touchable>
          <IconButton
            icon="dots-vertical"
            accessibilityLabel={`Actions for ${label}`}
            onPress={openMenu}
          />
        </View>
      </Swipeable>
    </ListCardItem>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  summary: { flex: 1, gap: SPACING.sm, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  deleteHint: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    backgroundColor: colors.danger,
  },
}));
