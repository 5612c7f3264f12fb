/** Returns a UUIDv7 that sorts by `index` and that no fake device generates. */
export function createId(index: number) {
  return `01960000-0000-7000-8000-${String(index).padStart(12, '0')}`;
}
