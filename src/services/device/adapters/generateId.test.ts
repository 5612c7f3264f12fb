/**
 * uuid resolves to its CommonJS build only under Node's export conditions.
 * @jest-environment node
 */
import { version } from 'uuid';

import { generateId } from './generateId';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

afterEach(() => jest.useRealTimers());

test('returns a version 7 UUID', () => {
  expect(version(generateId())).toBe(7);
});

test('ids from the same millisecond sort in creation order', () => {
  jest.useFakeTimers();
  const ids = Array.from({ length: 1000 }, generateId);

  expect([...new Set(ids)].sort()).toEqual(ids);
});
