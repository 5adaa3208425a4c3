/** On a phone, a screen keeps its scroll position while another lies over it. */
export const keepPlace = { options: {}, screenLayout: undefined };
