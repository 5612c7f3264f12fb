import { formatDuration } from '../../utils/formatDuration';
import type { FormatOptions } from '../../utils/FormatOptions';
import { MISSING_VALUE_TEXT } from '../../utils/labeledValue';
import { AREA, formatQuantity } from '../../utils/quantities';
import { joinParts } from '../../utils/text';
import { formatDate, formatDateTime } from '../../utils/timestamps';
import { formatCorrection } from '../logs/corrections';
import { describeDetails, describeLogLine, describeTimes, getLogTitle } from '../logs/describeLog';
import { lacksRegistrationNumber, listMissingDetails } from '../logs/listMissingDetails';
import { formatAccuracy, formatCoordinates, isLowAccuracy } from '../logs/logLocation';
import type { LocationFix, Log } from '../logs/logSchema';
import { calculateDurationSec, getStartTime } from '../logs/logTimes';
import {
  formatConditions,
  formatDriftCaution,
  formatWeatherSource,
  formatWind,
} from '../weather/describeWeather';
import type { Document, DocumentSection } from './Document';

function formatLocation(locationFix: LocationFix, options: FormatOptions): string {
  const accuracy = joinParts(
    [formatAccuracy(locationFix, options), isLowAccuracy(locationFix) && 'low accuracy'],
    ', ',
  );
  return `${formatCoordinates(locationFix)} (${accuracy})`;
}

function buildProductsSection(log: Log, options: FormatOptions): DocumentSection {
  const rows = log.lines.map((line, index) => {
    const { name, ingredientStatement, isRestrictedUse } = line.product;
    const { rateText, total } = describeLogLine(line, log.details, options);
    return [
      {
        text: `${index + 1}. ${name}`,
        details: [ingredientStatement, isRestrictedUse && 'Restricted use'],
      },
      {
        text: line.registrationNumber || (lacksRegistrationNumber(line) ? MISSING_VALUE_TEXT : '–'),
      },
      { text: rateText ?? MISSING_VALUE_TEXT },
      { text: total?.text ?? MISSING_VALUE_TEXT, details: [total?.compoundText] },
    ];
  });
  return {
    title: 'Products',
    kind: 'table',
    columns: ['Product', 'Registration no.', 'Rate', 'Total applied'],
    rows,
  };
}

function buildWeatherSection(log: Log, options: FormatOptions): DocumentSection {
  const notices = log.weatherSnapshots.map((snapshot) => ({
    title: `${formatDateTime(snapshot.takenAt, options)}: ${formatWind(snapshot, options)}`,
    body: joinParts([formatConditions(snapshot, options), formatDriftCaution(snapshot, options)]),
    footnote: formatWeatherSource(snapshot, options),
  }));
  return { title: 'Weather', kind: 'notices', notices };
}

function buildCorrectionsSection(log: Log, options: FormatOptions): DocumentSection {
  const notices = log.corrections.map((correction) => ({
    title: `${formatDateTime(correction.correctedAt, options)}: ${correction.label}`,
    body: formatCorrection(correction),
  }));
  return { title: 'Corrections', kind: 'notices', notices };
}

export function buildLogDocument(log: Log, options: FormatOptions): Document {
  const location = {
    label: 'GPS location',
    value: log.locationFix && formatLocation(log.locationFix, options),
  };
  return {
    type: 'Application record',
    title: getLogTitle(log),
    subtitle: joinParts([formatDate(getStartTime(log)), log.sheetCopy?.name]),
    sections: [
      {
        title: 'Time and place',
        kind: 'values',
        values: [...describeTimes(log, options), location],
      },
      ...describeDetails(log, options).map((group) => ({ ...group, kind: 'values' as const })),
      buildProductsSection(log, options),
      buildWeatherSection(log, options),
      { title: 'Notes', kind: 'paragraph', text: log.notes },
      buildCorrectionsSection(log, options),
      {
        title: 'Details not recorded',
        kind: 'paragraph',
        text: listMissingDetails(log).join('; '),
      },
    ],
    footer: `Record ${log.id}`,
  };
}

/** For a public post: no field, customer, applicator, license or notes. */
export function buildLogSummary(
  log: Log,
  options: FormatOptions,
  { includesPosition }: { includesPosition: boolean },
): string {
  const { areaTreatedAc, crop } = log.details;
  const subject = joinParts(
    [areaTreatedAc && formatQuantity(areaTreatedAc, AREA, options), crop.toLowerCase()],
    ' of ',
  );
  const duration = formatDuration(calculateDurationSec(log.segments));
  const [weather] = log.weatherSnapshots;
  return joinParts(
    [
      `Sprayed ${subject || 'a field'} in ${duration} on ${formatDate(getStartTime(log))}.`,
      weather && `Wind: ${formatWind(weather, options)}.`,
      includesPosition && log.locationFix && `Position: ${formatCoordinates(log.locationFix)}.`,
      'Logged with Tankside.',
    ],
    ' ',
  );
}
