import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import { ICON_GLYPHS } from '../../config/icons';
import type { ColorName } from '../../config/theme';
import { useTheme } from './useTheme';

export type IconName = keyof typeof ICON_GLYPHS;

export const IconSet = createIconSet(
  ICON_GLYPHS,
  'MaterialCommunityIcons',
  require('../../../assets/fonts/MaterialCommunityIcons.ttf'),
);

/** `isExpanded` is undefined for a control that opens another screen. */
export function getDisclosureIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-right';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, color = 'textMuted', size = 24 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <IconSet aria-hidden name={name} color={colors[color]} size={size} />;
}
