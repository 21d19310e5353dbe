// Asks a yes-or-no question over the screen. `Alert.alert` would do nothing in a browser.
import { useEffect, useId, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { t } from '../text/t';
import { AudienceContext, type Audience } from './audience';
import { Button } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { Owl } from './owl';
import { Text } from './text';
import { color, space } from './tokens';

interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete story". */
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  /** The action cannot be undone. */
  danger?: boolean;
  audience?: Audience;
}

type OpenQuestion = Question & { answer: (yes: boolean) => void };

const asking = createStore<{ question?: OpenQuestion; hosts: string[] }>(() => ({ hosts: [] }));

function answer(yes: boolean): void {
  asking.getState().question?.answer(yes);
  asking.setState({ question: undefined });
}

/** Answers no for a screen that has gone or locked, so that nobody else can say yes. */
export const withdrawQuestion = (): void => answer(false);

export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => asking.setState({ question: { ...question, answer: resolve } }));
}

export function useIsAsking(): boolean {
  return useStore(asking, ({ question }) => question !== undefined);
}

/** The open question, for the topmost host alone. */
function useHostedQuestion(): OpenQuestion | undefined {
  const host = useId();
  useEffect(() => {
    asking.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
    return () => asking.setState(({ hosts }) => ({ hosts: hosts.filter((id) => id !== host) }));
  }, [host]);
  return useStore(asking, ({ question, hosts }) => (hosts.at(-1) === host ? question : undefined));
}

export const ANY_ORIENTATION = ['portrait' as const, 'landscape' as const];

const confirmTones = {
  child: { safe: 'main', danger: 'blush' },
  parent: { safe: 'parent', danger: 'danger' },
} as const;

/** One sits at the app's root and one in each sheet: iOS opens a modal only from the topmost. */
export function ConfirmHost(): ReactNode {
  const question = useHostedQuestion();
  if (!question) return null;

  const { title, message, danger, audience = 'child' } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={ANY_ORIENTATION}
      onRequestClose={() => answer(false)}
    >
      <AudienceContext value={audience}>
        <ScrollView style={styles.scrim} contentContainerStyle={styles.middle}>
          <Card style={styles.card}>
            {audience === 'child' && <Owl size={88} />}
            <Text variant="heading" center style={styles.words}>
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="lead" tone="soft" center style={styles.words}>
                {message}
              </Text>
            )}
            <View style={styles.answers}>
              <Button
                label={question.cancelLabel ?? t.common.cancel}
                icon="ph:arrow-u-up-left"
                tone={audience === 'child' ? 'cream' : 'outline'}
                onPress={() => answer(false)}
                style={styles.answer}
              />
              <Button
                label={question.confirmLabel}
                icon={question.icon ?? (danger ? 'ph:trash' : 'ph:check')}
                tone={confirmTones[audience][danger ? 'danger' : 'safe']}
                size="medium"
                onPress={() => answer(true)}
                style={styles.answer}
              />
            </View>
          </Card>
        </ScrollView>
      </AudienceContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: { width: '100%', maxWidth: 520, alignItems: 'center' },
  words: { alignSelf: 'stretch' },
  answers: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.lg,
    marginVertical: space.sm,
  },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
