import { US_OPTIONS } from '../../../test/factories/formatOptions';
import { createLog, createLogLine, createWeatherSnapshot } from '../../../test/factories/logs';
import { TEST_FORECAST } from '../../../test/fakes/FakeApiClient';
import { appendCorrections } from '../logs/corrections';
import { buildLogDocument, buildLogSummary } from './logDocument';
import { renderArticle } from './renderHtml';
import { renderText } from './renderText';

const SUMMARY = 'Sprayed 100 ac of soybeans in 2 h on Jun 10, 2026. Wind: 6 mph from SW.';

describe.each([
  ['text', renderText],
  ['HTML', renderArticle],
])('the %s of a record', (_, renderDocument) => {
  const renderLog = (overrides) =>
    renderDocument(buildLogDocument(createLog(overrides), US_OPTIONS));

  test.each([
    'North 100',
    'Smith',
    '12 County Road',
    'Soybeans',
    'Waterhemp',
    'Dana Ruiz',
    'IA-55012',
    'Hagie STS12',
    'AIXR 11004',
    '15 gal/ac',
    '32 fl oz/ac',
    '3,200 fl oz',
    '12 hours',
    '30 days',
    '6 mph from SW',
    '42.03110, -93.77462 (± 16 ft)',
  ])('holds %j', (expected) => {
    expect(renderLog()).toContain(expected);
  });

  test.each(['100-1234-5678', 'PCP 01234'])(
    'keeps the registration number %s',
    (registrationNumber) => {
      expect(renderLog({ lines: [{ ...createLogLine(), registrationNumber }] })).toContain(
        registrationNumber,
      );
    },
  );

  test('names the missing details', () => {
    expect(renderLog({ details: { crop: '' }, weatherSnapshots: [] })).toContain(
      'Crop; Wind and temperature',
    );
  });

  test('calls captured weather a forecast and credits its provider', () => {
    expect(renderLog({ weatherSnapshots: [createWeatherSnapshot(TEST_FORECAST)] })).toContain(
      'not a reading at the boom. Weather: US National Weather Service.',
    );
  });

  test('shows each correction', () => {
    const { corrections } = appendCorrections(
      createLog(),
      createLog({ details: { crop: 'Corn' } }),
      US_OPTIONS,
    );
    expect(renderLog({ corrections })).toContain('Was Soybeans, now Corn');
  });
});

test('the social summary has no position, field, customer, license or notes', () => {
  expect(
    buildLogSummary(createLog({ notes: 'Gate code 1234' }), US_OPTIONS, {
      includesPosition: false,
    }),
  ).toBe(`${SUMMARY} Logged with Tankside.`);
});

test('switching the position on adds only the position', () => {
  expect(buildLogSummary(createLog(), US_OPTIONS, { includesPosition: true })).toBe(
    `${SUMMARY} Position: 42.03110, -93.77462. Logged with Tankside.`,
  );
});
