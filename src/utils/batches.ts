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
