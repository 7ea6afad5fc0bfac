import pureRand from 'pure-rand';

export const SEED = Number(process.env.SEED ?? 1);

export function seededRandom(stream = 0) {
  const generator = pureRand.mersenne(SEED * 100_003 + stream);
  const below = (limit) => pureRand.unsafeUniformIntDistribution(0, limit - 1, generator);
  return {
    below,
    chance: (share) => below(1000) < share * 1000,
    pick: (items) => items[below(items.length)],
    shuffle: (items) =>
      items
        .map((item) => [below(1e6), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
}
