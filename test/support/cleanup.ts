const cleanups = [];

/** Runs after the current test, last registered first. */
export function afterThisTest(cleanup) {
  cleanups.push(cleanup);
}

afterEach(async () => {
  while (cleanups.length > 0) await cleanups.pop()();
});
