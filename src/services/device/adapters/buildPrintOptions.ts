import { getLocales } from 'expo-localization';
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

const LETTER_SIZE_PT = { width: 612, height: 792 };
const A4_SIZE_PT = { width: 595, height: 842 };
const MARGIN_PT = 40;

// The regions that Unicode CLDR lists as using US Letter.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Adds the region's paper size and the margins to an HTML document that has a `</head>` tag. */
export function buildPrintOptions(html: string): FilePrintOptions {
  const regionCode = getLocales()[0].regionCode ?? 'US';
  const pageSize = LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE_PT : A4_SIZE_PT;

  if (Platform.OS === 'ios') {
    const margins = { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT };
    return { ...pageSize, html, margins };
  }

  // Android takes margins only from CSS, and applies the system font scale unless `textZoom` is set.
  const pageStyle = `<style>@page { margin: ${MARGIN_PT}pt; }</style>`;
  return { ...pageSize, html: html.replace('</head>', `${pageStyle}</head>`), textZoom: 100 };
}
