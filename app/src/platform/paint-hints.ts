// Styles that spare a browser work. A native view needs none of them.
export const paintHints = { selfContained: {}, skippedOffScreen: {}, unlayered: {} };
