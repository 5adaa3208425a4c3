export const sameData = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** `before` if nothing differs, so that a refresh that changes nothing redraws nothing. */
export const keepIfSame = (before, after) => (sameData(before, after) ? before : after);
