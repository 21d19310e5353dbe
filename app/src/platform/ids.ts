// Ids that the app makes for stories, pages, batches and the like.
import { randomUUID } from 'expo-crypto';

export const newId = (): string => randomUUID();
