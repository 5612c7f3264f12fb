export function splitIntoBatches<T>(items: readonly T[], batchSize: number): T[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Lets pending input and rendering run between the batches of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Half a frame at 60 Hz, leaving the other half for input and rendering. */
const BATCH_DURATION_MS = 8;

export type ProgressListener = (ratio: number) => void;

/** Maps `items`, yielding to the event loop whenever a batch has used its share of a frame. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  let batchStartMs = performance.now();
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (performance.now() - batchStartMs >= BATCH_DURATION_MS) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      batchStartMs = performance.now();
    }
  }
  return results;
}
