// A browser counts the taps of a double tap itself.
export const isSecondTap = (event: UIEvent): boolean => event.detail > 1;
