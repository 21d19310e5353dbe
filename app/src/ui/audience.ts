// Whom a screen speaks to. Text, cards and fields are playful for a child and calm for a parent.
import { createContext, use } from 'react';

export type Audience = 'child' | 'parent';

export const AudienceContext = createContext<Audience>('child');

export function useAudience(): Audience {
  return use(AudienceContext);
}
