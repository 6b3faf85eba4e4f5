export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator: the same seed gives the same books. */
export function createRandom(seed: number) {
  let state = seed >>> 0;

  function between(low: number, high: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return low + (state / 2 ** 32) * (high - low);
  }

  return { between, pick: <Item>(items: readonly Item[]) => inTurn(items, Math.floor(between(0, items.length))) };
}

/** The item whose turn it is, starting over after the last. */
export function inTurn<Item>(items: readonly Item[], turn: number): Item {
  const item = items.at(turn % items.length);
  if (item === undefined) throw new Error('There is nothing to choose from.');
  return item;
}
