// How far a text box has scrolled. In a browser its event is the DOM's own.
import type { UIEvent } from 'react';

export const scrollOffsetOf = (event: UIEvent): number => event.currentTarget.scrollTop;
