// The left and right arrow keys. Only a browser reports them: see the web twin.

export function useArrowKeys(_onArrow: (side: 'left' | 'right') => void): void {}
