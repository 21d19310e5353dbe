// Ids that the app makes, from the browser's own randomness.
import { v7 } from 'uuid';

export const newId = (): string => v7();
