export function createCounters() {
  const counts = new Map<string, number>();
  return {
    incrementCount(name: string): void {
      counts.set(name, (counts.get(name) ?? 0) + 1);
    },
    getCounts: (): Record<string, number> =>
      Object.fromEntries([...counts].sort()),
  };
}

export type Counters = ReturnType<typeof createCounters>;
