// Tells whoever watches for idleness that someone is typing. A keyboard's keys are no touch.
import { createContext } from 'react';

export const ActivityContext = createContext<(() => void) | undefined>(undefined);
