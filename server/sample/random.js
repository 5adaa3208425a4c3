/** Random choices that repeat for the same whole-number `seed`. */
export function seededRandom(seed) {
  // Park and Miller's generator; the first few values of neighbouring seeds are alike.
  let state = (seed % 2147483646) + 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  for (let turn = 0; turn < 3; turn++) next();

  const between = (least, most) => least + Math.floor(next() * (most - least + 1));
  return {
    next,
    between,
    pick: (list) => list[between(0, list.length - 1)],
    shuffled: (list) =>
      list
        .map((item) => ({ item, place: next() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}
