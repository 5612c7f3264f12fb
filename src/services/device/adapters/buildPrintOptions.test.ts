import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { buildPrintOptions } from './buildPrintOptions';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const HTML = '<!doctype html><html><head></head><body>Mix</body></html>';

function setRegionCode(regionCode: string | null) {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode }]);
}

beforeEach(() => setRegionCode('US'));

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  [null, 612, 792],
  ['AU', 595, 842],
  ['DE', 595, 842],
])('region %s prints on %i x %i pt', (regionCode, width, height) => {
  setRegionCode(regionCode);

  expect(buildPrintOptions(HTML)).toMatchObject({ width, height });
});

test('iOS gets margins as an option only', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(buildPrintOptions(HTML)).toMatchObject({
    html: HTML,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('Android gets margins in CSS only, at a fixed text zoom', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(buildPrintOptions(HTML)).toEqual({
    width: 612,
    height: 792,
    html: '<!doctype html><html><head><style>@page { margin: 40pt; }</style></head><body>Mix</body></html>',
    textZoom: 100,
  });
});
