// A timer can take a whole frame on a device, so shorter slices would spend much of the time idle.
const SLICE_DURATION_MS = 80;
const SLICE_ITEM_COUNT = 100;

/**
 * Divides long work into slices, between which the app renders and handles a cancellation.
 * `onProgress` is called once per slice, and with 1 by `finish`.
 */
export function createTimeSlicer({ onProgress, signal } = {}) {
  let sliceStartedAt = Date.now();
  let progress = 0;

  function assertNotAborted() {
    if (signal?.aborted) {
      throw Object.assign(new Error('The operation was aborted'), { name: 'AbortError' });
    }
  }

  assertNotAborted();
  return {
    async yieldIfDue(fraction = progress) {
      progress = fraction;
      if (Date.now() - sliceStartedAt >= SLICE_DURATION_MS) {
        onProgress?.(progress);
        // React Native's setImmediate is a microtask, which does not let the app render.
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceStartedAt = Date.now();
      }
      assertNotAborted();
    },

    finish() {
      assertNotAborted();
      onProgress?.(1);
    },
  };
}

/** Resolves to `items.map(mapItem)`, and lets the app render meanwhile. */
export async function mapInSlices(items, mapItem, timeSlicer) {
  const results = [];
  for (let index = 0; index < items.length; index += SLICE_ITEM_COUNT) {
    results.push(...items.slice(index, index + SLICE_ITEM_COUNT).map((item) => mapItem(item)));
    await timeSlicer.yieldIfDue();
  }
  return results;
}
