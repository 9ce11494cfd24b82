/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const SLICE_DURATION_MS = 40;
const ITEMS_PER_CLOCK_READ = 100;

/** Resolves after pending renders and touch events have run. */
export function yieldToUi(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Maps `items` in order. After each `SLICE_DURATION_MS` of work it calls `onProgress` and yields
 * to the UI, so a short list never yields. Rejects as soon as `mapItem` throws.
 */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = Date.now() + SLICE_DURATION_MS;
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (results.length % ITEMS_PER_CLOCK_READ === 0 && Date.now() >= deadline) {
      onProgress?.(results.length / items.length);
      await yieldToUi();
      deadline = Date.now() + SLICE_DURATION_MS;
    }
  }
  return results;
}
