import { del, get, getMany, keys as getKeys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../../src/services/storage/KeyValueStorage';
import type { PreviewScenario } from './previewScenario';

/** Uses IndexedDB, since localStorage holds only 5 MB. */
export function createPreviewStorage(outcome: PreviewScenario['storage']): KeyValueStorage {
  return {
    getItem: async (key) => (await get<string>(key)) ?? null,
    async multiGet(keys) {
      const values = await getMany<string | undefined>([...keys]);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    getAllKeys: () => getKeys<string>(),
    async setItem(key, value) {
      if (outcome === 'full') throw new Error('database or disk is full');
      await set(key, value);
    },
    removeItem: (key) => del(key),
  };
}
