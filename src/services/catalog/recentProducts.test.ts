import { addRecentProduct } from './recentProducts';

function listRecentIds(pickedIds) {
  return [...pickedIds]
    .map((id) => ({ id, name: id }))
    .reduce(addRecentProduct, [])
    .map(({ id }) => id)
    .join('');
}

test('a product that is picked again moves to the front', () => {
  expect(listRecentIds('abca')).toBe('acb');
});

test('only the last ten products are kept', () => {
  expect(listRecentIds('abcdefghijkl')).toBe('lkjihgfedc');
});
