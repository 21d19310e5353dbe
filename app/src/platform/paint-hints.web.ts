// Styles that spare a browser work.
export const paintHints = {
  /** A change inside lays out this box alone. Its size must not come from its content. */
  selfContained: { contain: 'strict' },
  /** For a box of a set size, whose content stays inside it. */
  skippedOffScreen: { contentVisibility: 'auto' },
  /** A ScrollView asks for a layer of its own, which splits whatever moves it into three. */
  unlayered: { transform: 'none' },
};
