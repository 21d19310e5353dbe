// What stands between a route and its screen: a picked child, or the PIN.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession, useSessionActions } from '../data/session-hooks';
import { PinPad } from '../features/pin/pin-pad';
import { ActivityContext } from '../ui/activity';
import { AudienceContext } from '../ui/audience';
import { withdrawQuestion } from '../ui/confirm';
import { useAppNavigation } from '../ui/routes';
import { LockedContext } from '../ui/sheet';

/** A question stands over the whole app, the PIN pad included, so it must go when its screen does. */
function useOwnQuestions(isInView: boolean): void {
  useEffect(() => (isInView ? withdrawQuestion : undefined), [isInView]);
}

export function ChildGate({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const { childId } = useSession();
  const isFocused = useIsFocused();
  const isStranded = isFocused && childId === null;
  useOwnQuestions(isFocused);
  useEffect(() => {
    if (isStranded) navigation.popTo('ProfilePicker');
  }, [isStranded, navigation]);
  return childId !== null && children;
}

/** A screen that locks while open is hidden rather than dropped, so that nothing typed is lost. */
export function ParentGate({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const { parentUnlocked } = useSession();
  const { noteActivity } = useSessionActions();
  useOwnQuestions(isFocused && parentUnlocked);
  const [hasOpened, setHasOpened] = useState(parentUnlocked);
  if (parentUnlocked && !hasOpened) setHasOpened(true);
  return (
    <AudienceContext value="parent">
      <LockedContext value={!parentUnlocked}>
        {hasOpened && (
          <View style={parentUnlocked ? styles.open : styles.locked}>
            <ActivityContext value={noteActivity}>{children}</ActivityContext>
          </View>
        )}
      </LockedContext>
      {!parentUnlocked && isFocused && <PinPad />}
    </AudienceContext>
  );
}

const styles = StyleSheet.create({ open: { flex: 1 }, locked: { display: 'none' } });
