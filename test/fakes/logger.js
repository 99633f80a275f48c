/** `entries` holds `{ source, error }` for each logged error. */
export function createFakeLogger() {
  const entries = [];
  return {
    entries,
    async logError(source, error) {
      entries.push({ source, error });
    },
    readLines: async () => entries.map(({ source, error }) => `${source}: ${error.name}`),
  };
}
