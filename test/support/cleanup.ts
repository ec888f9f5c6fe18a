const cleanupFunctions: (() => void)[] = [];

/** Runs `cleanUp` after the current test, once its components are unmounted. */
export function registerCleanup(cleanUp: () => void) {
  cleanupFunctions.push(cleanUp);
}

export function runCleanupFunctions() {
  for (const cleanUp of cleanupFunctions.splice(0).reverse()) cleanUp();
}
