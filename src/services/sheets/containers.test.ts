import { METRIC_OPTIONS, US_OPTIONS } from '../../../test/factories/formatOptions';
import { formatInContainers, formatRequiredContainers } from './containers';

const JUG = { value: '2.5', unit: 'gal' };
const BAG = { value: '51', unit: 'lb' };

test.each([
  ['1000', 'fl oz', '3 jugs + 40 fl oz', 'Bring 4 jugs of 2.5 gal', JUG],
  ['960', 'fl oz', '3 jugs', 'Bring 3 jugs of 2.5 gal', JUG],
  ['960.00000000001', 'fl oz', '3 jugs', 'Bring 3 jugs of 2.5 gal', JUG],
  ['959.99999999999', 'fl oz', '3 jugs', 'Bring 3 jugs of 2.5 gal', JUG],
  ['32', 'pt', '1 jug + 1 gal 2 qt', 'Bring 2 jugs of 2.5 gal', JUG],
  ['319', 'fl oz', null, 'Bring 1 jug of 2.5 gal', JUG],
  ['204', 'lb', '4 bags', 'Bring 4 bags of 51 lb', BAG],
  ['136', 'lb', '2 bags + 34 lb', 'Bring 3 bags of 51 lb', BAG],
])('%s %s is %j in containers: %s', (value, unit, amountText, requiredText, containerSize) => {
  expect(formatInContainers({ value, unit }, containerSize, US_OPTIONS)).toBe(amountText);
  expect(formatRequiredContainers({ value, unit }, containerSize, US_OPTIONS)).toBe(requiredText);
});

test('a metric remainder below 1 L is in milliliters', () => {
  expect(
    formatInContainers({ value: '30.25', unit: 'L' }, { value: '10', unit: 'L' }, METRIC_OPTIONS),
  ).toBe('3 jugs + 250 mL');
});
