import { useFonts } from 'expo-font';

import { FONTS } from '../../config/theme';
import { IconSet } from './Icon';

const FONT_FILES = {
  ...IconSet.font,
  [FONTS.regular]: require('../../../assets/fonts/Barlow-Regular.ttf'),
  [FONTS.medium]: require('../../../assets/fonts/Barlow-Medium.ttf'),
  [FONTS.semiBold]: require('../../../assets/fonts/Barlow-SemiBold.ttf'),
  [FONTS.condensed]: require('../../../assets/fonts/BarlowSemiCondensed-Bold.ttf'),
};

/** Returns true once loading has settled. After an error the app runs with system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
