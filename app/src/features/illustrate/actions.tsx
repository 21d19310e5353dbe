// What the child can do next on the sheet.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Button, type ButtonProps } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import { useAppNavigation } from '../../ui/routes';
import { space } from '../../ui/tokens';
import type { Painting } from './use-painting';

interface ActionsProps {
  painting: Painting;
  /** The code with which the server would refuse Generate. */
  obstacle?: string | null;
  /** False until the child has been shown what will be painted. */
  canTry: boolean;
  onGenerate: () => void;
  onAttach: (id: string) => void;
  onClose: () => void;
}

export function Actions(props: ActionsProps): ReactNode {
  const { painting, obstacle, canTry, onGenerate, onAttach, onClose } = props;
  const { onEasel, busy } = painting;
  const navigation = useAppNavigation();
  const words = t.illustrate;

  const discard = async (id: string): Promise<void> => {
    const question = { title: words.discardTitle, message: words.discardMessage };
    if (await confirm({ ...question, confirmLabel: words.discard, danger: true }))
      painting.discard(id);
  };

  const main = (): ButtonProps => {
    if (onEasel?.status === 'ready') {
      return {
        label: words.attach,
        icon: 'ph:check-fat-fill',
        disabled: busy,
        onPress: () => onAttach(onEasel.id),
      };
    }
    if (onEasel)
      return { label: words.keepWriting, icon: 'ph:pencil-simple-fill', onPress: onClose };
    if (obstacle === 'premium_required') {
      const onPress = (): void => navigation.navigate('ParentDashboard', { tab: 'subscription' });
      return { label: t.subscription.prompt.ask, icon: 'ph:lock-key-fill', onPress };
    }
    return {
      label: obstacle === 'illustration_limit' ? refusalText(obstacle) : words.generate,
      icon: 'ph:paint-brush-fill',
      disabled: Boolean(obstacle) || !canTry,
      busy,
      onPress: onGenerate,
    };
  };

  return (
    <View style={styles.actions}>
      {onEasel?.status === 'ready' && (
        <Button
          label={words.discard}
          icon="ph:trash"
          busy={busy}
          onPress={() => discard(onEasel.id)}
        />
      )}
      <Button tone="main" size="huge" style={styles.main} {...main()} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.md, minWidth: 280 },
  main: { flexGrow: 1, flexShrink: 1 },
});
