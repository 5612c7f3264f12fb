import { mapInBatches, splitIntoBatches } from './batches';

afterEach(() => jest.restoreAllMocks());

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('%j splits into %j', (items, expected) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});

test('a long mapping reports its progress after each half frame', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const ratios = [];
  const results = await mapInBatches(
    ['a', 'b', 'c', 'd', 'e'],
    () => (nowMs += 5),
    (ratio) => ratios.push(ratio),
  );
  expect({ results, ratios }).toEqual({ results: [5, 10, 15, 20, 25], ratios: [0.4, 0.8] });
});
