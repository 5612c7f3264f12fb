import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Theme } from '../../config/theme';
import { useServices } from '../app/contexts';
import { useTheme } from '../ui/useTheme';
import type { StackParamList } from './routes';
import { StackNavigator } from './StackNavigator';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, text, border, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, border, card: background, notification: danger },
  };
}

export function RootNavigator(): ReactNode {
  const { reminders } = useServices().device;
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Subscribing delivers the tap that launched the app, so it waits for the navigator.
    if (!isReady) return;
    return reminders.subscribeToTaps((logId) =>
      navigationRef.navigate('Log', { logId }, { pop: true }),
    );
  }, [isReady, navigationRef, reminders]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
