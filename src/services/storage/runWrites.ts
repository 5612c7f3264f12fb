import type { WriteResult } from './createRecordStorage';

/** Runs `writes` in order and stops at the first failure. Each write must be safe to repeat. */
export async function runWrites(
  writes: readonly (() => Promise<WriteResult>)[],
): Promise<WriteResult> {
  for (const write of writes) {
    const result = await write();
    if (result.kind !== 'saved') return result;
  }
  return { kind: 'saved' };
}
