import type { ReactNode } from 'react';
import {
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { createThemedStyles } from './useTheme';

/** The library's own toolbar has 42 pt buttons, too small for a gloved hand. */
export function KeyboardToolbar(): ReactNode {
  const styles = useStyles();
  const isVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardStickyView style={styles.container}>
      {isVisible && (
        <Row style={styles.toolbar}>
          <Row isFlexible>
            <IconButton
              icon="chevron-up"
              color="primary"
              accessibilityLabel="Previous field"
              onPress={() => KeyboardController.setFocusTo('prev')}
            />
            <Button
              variant="text"
              isCompact
              icon="chevron-down"
              label="Next"
              onPress={() => KeyboardController.setFocusTo('next')}
            />
          </Row>
          <Button
            variant="text"
            isCompact
            label="Done"
            onPress={() => KeyboardController.dismiss()}
          />
        </Row>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toolbar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
