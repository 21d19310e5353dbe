// Keeps iOS from taking a swipe as Back, on a screen where a swipe turns a page or draws a line.
import { useEffect } from 'react';
import { useAppNavigation } from './routes';

export function useNoSwipeBack(): void {
  const navigation = useAppNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
}
