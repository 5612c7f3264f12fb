import { createProduct } from '../../../test/factories/products';
import { listFavoriteProducts } from './listFavoriteProducts';

test('favorites are listed in name order, without those that left the catalog', () => {
  const [zidua, atrazine, removedProduct] = ['Zidua', 'atrazine', 'Removed'].map((name) =>
    createProduct({ name }),
  );
  const favorites = new Map(
    [zidua, atrazine, removedProduct].map(({ id, name }) => [id, { id, name }]),
  );
  expect(listFavoriteProducts(favorites, [zidua, atrazine, createProduct()])).toEqual([
    atrazine,
    zidua,
  ]);
});
