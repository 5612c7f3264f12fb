import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { getLogTitle } from '../../services/logs/describeLog';
import type { Log } from '../../services/logs/logSchema';
import { useStackNavigation } from '../navigation/routes';
import { Icon } from '../ui/Icon';
import { SplitRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DOUBLE_TAP_COOLDOWN_MS, useExclusiveAction } from '../ui/useExclusiveAction';
import { createThemedStyles } from '../ui/useTheme';
import { StopwatchDigits } from './StopwatchDigits';
import { useActiveLog } from './useActiveLog';
import { useTimerToggle } from './useTimerToggle';

function LogBar({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const styles = useStyles();
  const { label, icon, toggleTimer } = useTimerToggle(log);
  const { isRunning: isBusy, runAction } = useExclusiveAction(DOUBLE_TAP_COOLDOWN_MS);
  const title = getLogTitle(log);
  const isPaused = log.status === 'paused';

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Open the ${log.status} log, ${title}`}
        onPress={() => navigation.navigate('Log', { logId: log.id })}
        style={styles.link}
      >
        {!isPaused && <View style={styles.liveDot} />}
        <SplitRow isFlexible>
          <Text variant="bodyStrong" color="onEmphasis">
            {isPaused ? `Paused · ${title}` : title}
          </Text>
          <StopwatchDigits log={log} variant="amount" />
        </SplitRow>
      </Touchable>
      <Touchable
        aria-label={label}
        disabled={isBusy}
        onPress={() => runAction(toggleTimer)}
        style={styles.toggle}
      >
        <View style={styles.toggleCircle}>
          <Icon name={icon} color="onAccent" />
        </View>
      </Touchable>
    </View>
  );
}

export function ActiveLogBar(): ReactNode {
  const log = useActiveLog();
  return log && <LogBar log={log} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    margin: SPACING.sm,
    marginTop: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.emphasisSurface,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  liveDot: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  toggle: { justifyContent: 'center', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  toggleCircle: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
