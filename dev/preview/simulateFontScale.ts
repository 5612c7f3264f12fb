import { Dimensions } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../src/config/theme';

/** Text that the app caps near its normal size. */
const UNSCALED_TEXT_SELECTOR = '[role="tab"] *, [role="radiogroup"] *';

/** Approximates the phone's text size setting, which a browser does not have. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  const textRules = Object.entries(TEXT_STYLES).map(([variant, { fontSize, lineHeight }]) => {
    const scale = Math.min(fontScale, MAX_FONT_SCALES[variant as TextVariant] ?? fontScale);
    const selector = `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]`;
    return `${selector}:not(${UNSCALED_TEXT_SELECTOR}) {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });

  const styleElement = document.createElement('style');
  styleElement.textContent = `${textRules.join('\n')}
    input, textarea { font-size: ${17 * fontScale}px !important; }
    input[inputmode="decimal"] { font-size: ${20 * fontScale}px !important; }`;
  document.head.append(styleElement);
}
