// Ids that the app makes. Over plain HTTP a browser has no `crypto.randomUUID`.
import { v4 } from 'uuid';

export const newId = (): string => v4();
