import { unparse } from 'papaparse';

import { convertAmount } from '../../utils/amounts';
import { mapInBatches, type ProgressListener } from '../../utils/batches';
import type { DecimalValue } from '../../utils/decimal';
import { formatPlainNumber } from '../../utils/formatNumber';
import type { FormatOptions } from '../../utils/FormatOptions';
import { convertToDisplayUnit } from '../../utils/quantities';
import type { QuantityRange } from '../../utils/quantityInput';
import { joinParts } from '../../utils/text';
import {
  createTimestampAtOffset,
  formatDateTime,
  formatTime,
  getCalendarDate,
  getUtcOffset,
} from '../../utils/timestamps';
import { formatCorrection } from '../logs/corrections';
import { formatTimeZone } from '../logs/describeLog';
import { listMissingDetails } from '../logs/listMissingDetails';
import {
  QUANTITY_DETAIL_NAMES,
  QUANTITY_DETAILS,
  TEXT_DETAIL_NAMES,
  TEXT_DETAILS,
} from '../logs/logFields';
import type { Log, LogLine } from '../logs/logSchema';
import { calculateDurationSec, getEndTime, getStartTime } from '../logs/logTimes';
import { calculateLineTotal } from '../logs/logTotals';
import { formatRateUnit, getDisplayUnit } from '../sheets/rates';
import {
  formatConditions,
  formatWeatherSource,
  formatWind,
  formatWindDirection,
} from '../weather/describeWeather';
import { WEATHER_RANGES } from '../weather/weatherSchema';
import { formatNumberCell, formatTextCell } from './csvCells';

type Cell = readonly [heading: string, text: string];

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const COORDINATE_DECIMAL_PLACES = 5;
const TOTAL_DECIMAL_PLACES = 8;

function createQuantityCell(
  usValue: DecimalValue | null | undefined,
  { label, quantity }: QuantityRange,
  options: FormatOptions,
): Cell {
  const value =
    usValue === null || usValue === undefined
      ? null
      : convertToDisplayUnit(usValue, quantity, options);
  return [`${label} (${quantity.units[options.unitSystem]})`, formatNumberCell(value, options)];
}

/** "2026-06-10 20:30", which spreadsheets read in every region, at the "Time zone" cell's offset. */
function formatTimeCell(log: Log, timestamp: string | null): string {
  if (timestamp === null) return '';
  const utcOffset = getUtcOffset(getStartTime(log));
  return createTimestampAtOffset(Date.parse(timestamp), utcOffset).slice(0, 16).replace('T', ' ');
}

function listApplicationCells(log: Log, options: FormatOptions): Cell[] {
  return [
    ['Date', getCalendarDate(getStartTime(log))],
    ['Start', formatTimeCell(log, getStartTime(log))],
    ['End', formatTimeCell(log, getEndTime(log))],
    ['Time zone', formatTextCell(formatTimeZone(log))],
    ['Spraying time (min)', formatNumberCell(calculateDurationSec(log.segments) / 60, options, 1)],
    ...TEXT_DETAIL_NAMES.map((name): Cell => [
      TEXT_DETAILS[name].label,
      formatTextCell(log.details[name]),
    ]),
    ...QUANTITY_DETAIL_NAMES.map((name) =>
      createQuantityCell(log.details[name], QUANTITY_DETAILS[name], options),
    ),
  ];
}

/** `line` is undefined for a log without products, which still gets one row. */
function listProductCells(log: Log, line: LogLine | undefined, options: FormatOptions): Cell[] {
  const total = line && calculateLineTotal(line, log.details);
  const totalUnit = total && getDisplayUnit(line.rateUnit, options);
  return [
    ['Product', formatTextCell(line?.product.name ?? '')],
    ['Registration number', formatTextCell(line?.registrationNumber ?? '')],
    ['Active ingredients', formatTextCell(line?.product.ingredientStatement ?? '')],
    ['Restricted use', line?.product.isRestrictedUse ? 'Yes' : ''],
    ['Rate', line?.rate ? formatPlainNumber(line.rate, options) : ''],
    ['Rate unit', line?.rate ? formatRateUnit(line.rateUnit) : ''],
    [
      'Total applied',
      totalUnit
        ? formatNumberCell(convertAmount(total, totalUnit), options, TOTAL_DECIMAL_PLACES)
        : '',
    ],
    ['Total unit', totalUnit ?? ''],
  ];
}

function listConditionCells(log: Log, options: FormatOptions): Cell[] {
  const [weather, ...laterWeather] = log.weatherSnapshots;
  const windDirDeg = weather?.windDirDeg ?? null;
  const laterWeatherTexts = laterWeather.map((snapshot) =>
    joinParts([
      formatTime(snapshot.takenAt, options),
      formatWind(snapshot, options),
      formatConditions(snapshot, options),
      formatWeatherSource(snapshot, options),
    ]),
  );
  const correctionTexts = log.corrections.map(
    (correction) =>
      `${formatDateTime(correction.correctedAt, options)}: ${correction.label}. ${formatCorrection(correction)}`,
  );
  return [
    ['Latitude', formatNumberCell(log.locationFix?.lat, options, COORDINATE_DECIMAL_PLACES)],
    ['Longitude', formatNumberCell(log.locationFix?.lon, options, COORDINATE_DECIMAL_PLACES)],
    createQuantityCell(weather?.windSpeedMph, WEATHER_RANGES.windSpeedMph, options),
    ['Wind from', windDirDeg === null ? '' : formatWindDirection(windDirDeg)],
    createQuantityCell(weather?.gustMph, WEATHER_RANGES.gustMph, options),
    createQuantityCell(weather?.tempF, WEATHER_RANGES.tempF, options),
    createQuantityCell(weather?.humidityPct, WEATHER_RANGES.humidityPct, options),
    ['Sky', formatTextCell(weather?.conditionText ?? '')],
    ['Weather source', weather ? formatWeatherSource(weather, options) : ''],
    ['Later weather', laterWeatherTexts.join('\n')],
    ['Notes', formatTextCell(log.notes)],
    ['Corrections', correctionTexts.join('\n')],
    ['Details missing', listMissingDetails(log).join('; ')],
    ['Record id', log.id],
  ];
}

/** One row for each product applied. Excel expects semicolons where the decimal separator is a comma. */
export async function renderLogsCsv(
  logs: readonly Log[],
  options: FormatOptions,
  onProgress?: ProgressListener,
): Promise<string> {
  const delimiter = options.decimalSeparator === ',' ? ';' : ',';

  function renderLog(log: Log, logIndex: number): string {
    const applicationCells = listApplicationCells(log, options);
    const conditionCells = listConditionCells(log, options);
    const lines = log.lines.length > 0 ? log.lines : [undefined];
    const rows = lines.map((line) => [
      ...applicationCells,
      ...listProductCells(log, line, options),
      ...conditionCells,
    ]);
    const headingRows =
      logIndex === 0 ? rows.slice(0, 1).map((row) => row.map(([heading]) => heading)) : [];
    const valueRows = rows.map((row) => row.map(([, text]) => text));
    return `${unparse([...headingRows, ...valueRows], { delimiter })}\r\n`;
  }

  return BYTE_ORDER_MARK + (await mapInBatches(logs, renderLog, onProgress)).join('');
}
