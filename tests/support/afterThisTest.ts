const cleanUps: (() => unknown)[] = [];

/** For helpers: an `afterEach` in their own module would hold only for the first file of a batch. */
export function afterThisTest(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

/** Last first. A step that fails stops no other, or its phones would run on through the batch. */
export async function cleanUp() {
  try {
    await cleanUps.pop()?.();
  } finally {
    if (cleanUps.length > 0) await cleanUp();
  }
}
