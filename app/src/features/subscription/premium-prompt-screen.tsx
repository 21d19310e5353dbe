// What a child sees at the free plan's limit on stories. It shows no price, and leads only to the PIN.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Bubble } from '../../ui/bubble';
import { Button } from '../../ui/button';
import { useIsPhone } from '../../ui/layout';
import { ReadAloudButton } from '../../ui/read-aloud-button';
import type { ScreenProps } from '../../ui/routes';
import { Sheet } from '../../ui/sheet';
import { space } from '../../ui/tokens';
import { CoverFan } from './cover-fan';

export function PremiumPromptScreen({ navigation }: ScreenProps<'PremiumPrompt'>): ReactNode {
  const words = t.subscription.prompt;
  const { title, message } = words.stories;
  const answers = (
    <View style={styles.answers}>
      <Button
        label={words.notNow}
        icon="ph:arrow-u-up-left"
        size="large"
        onPress={navigation.goBack}
        style={styles.answer}
      />
      <Button
        label={words.ask}
        icon="ph:lock-key"
        tone="main"
        onPress={() => navigation.replace('ParentDashboard', { tab: 'subscription' })}
        style={styles.answer}
      />
    </View>
  );
  return (
    <Sheet title={title} onClose={navigation.goBack} footer={answers}>
      <CoverFan size={useIsPhone() ? 96 : 140} />
      <Bubble text={message} fill="lilac" trailing={<ReadAloudButton text={message} iconOnly />} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  answer: { flexGrow: 1 },
});
