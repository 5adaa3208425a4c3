/** On a phone, a screen keeps its scroll position while it is out of view. */
export const keepPlace = {};
