/** A seeded generator (mulberry32), so that a seed replays the same actions and faults. */
export function createRandom(seed) {
  let state = seed;

  function drawFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    drawInteger,
    drawBoolean: (probability) => drawFraction() < probability,
    pickItem: (items) => items[drawInteger(0, items.length - 1)],
    /** Picks from `[weight, item]` pairs. */
    pickWeighted(pairs) {
      let remainder = drawFraction() * pairs.reduce((sum, [weight]) => sum + weight, 0);
      return pairs.find(([weight]) => (remainder -= weight) < 0)[1];
    },
  };
}
