import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '../../config/theme';
import { getDisclosureIcon, Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

export type BannerTone = Exclude<Tone, 'live'>;

const DEFAULT_ICONS: Record<BannerTone, IconName> = {
  neutral: 'information-outline',
  primary: 'check-circle',
  warning: 'alert',
  danger: 'alert-octagon',
};

export interface BannerProps {
  tone: BannerTone;
  title: string;
  message?: string;
  icon?: IconName;
  /** A button under the message. Do not combine with `onPress`. */
  action?: TextButtonProps;
  /** Makes the whole banner a button. */
  onPress?(): void;
  isExpanded?: boolean;
}

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
  onPress,
  isExpanded,
}: BannerProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  const color = tone === 'neutral' ? 'textMuted' : tone;
  const style = [styles.banner, action && styles.withAction, { backgroundColor }];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Column isFlexible>
        <Text variant="bodyStrong" color={tone === 'neutral' ? 'text' : color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        )}
        {action && <TextButton color={tone === 'neutral' ? 'primary' : color} {...action} />}
      </Column>
    </>
  );

  if (!onPress) {
    return (
      <View aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={style}>
      {content}
      <Icon name={getDisclosureIcon(isExpanded)} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  withAction: { alignItems: 'flex-start', paddingBottom: 0 },
});
