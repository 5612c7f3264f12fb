import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

const ANDROID_MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** In-memory storage with the failure modes of AsyncStorage. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly failingReadKeys = new Set<string>();
  /** Total length of all values past which writes fail, like Android's database cap. */
  capacity = Infinity;
  /** Writes and removals that succeed before every later one fails, as after a kill. */
  remainingWriteCount = Infinity;
  readCount = 0;
  writeCount = 0;

  async getItem(key: string) {
    this.readCount += 1;
    const value = this.values.get(key) ?? null;
    if (this.failingReadKeys.has(key)) throw new Error(`Read failed for key ${key}`);
    if (value !== null && value.length > ANDROID_MAX_READABLE_LENGTH) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  multiGet(keys: readonly string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string) {
    if (this.exceedsCapacity(key, value)) throw new Error('database or disk is full');
    this.countWrite();
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.countWrite();
    this.values.delete(key);
  }

  private exceedsCapacity(key: string, value: string) {
    if (this.capacity === Infinity) return false;
    const values = [...new Map(this.values).set(key, value).values()];
    return values.join('').length > this.capacity;
  }

  private countWrite() {
    if (this.remainingWriteCount <= 0) throw new Error('Write failed: remainingWriteCount is 0');
    this.remainingWriteCount -= 1;
    this.writeCount += 1;
  }
}
