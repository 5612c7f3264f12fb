import { Dimensions } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../../src/config/theme';

/** Text that the app caps near its normal size. */
const UNSCALED_TEXT_SELECTOR = ':is([role="tab"], [role="radiogroup"] [role="radio"]) > [dir]';

function getMaxScale(property: 'fontSize' | 'lineHeight', size: number): number {
  const entry = Object.entries(MAX_FONT_SCALES).find(
    ([variant]) => TEXT_STYLES[variant as TextVariant][property] === size,
  );
  return entry?.[1] ?? Infinity;
}

/** Approximates the phone's text size setting, which a browser does not have. */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      const size = parseFloat(style[property]);
      if (size > 0) {
        style[property] = `${size * Math.min(fontScale, getMaxScale(property, size))}px`;
      }
    }
  }
  document.styleSheets[0]?.insertRule(`${UNSCALED_TEXT_SELECTOR} { zoom: ${1 / fontScale}; }`);
}
