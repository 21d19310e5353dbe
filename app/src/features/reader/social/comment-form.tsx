// The comment box, under three compliments that need no typing.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { FormField } from '../../../ui/form-field';
import { Icon } from '../../../ui/icon';
import { Label } from '../../../ui/label';
import { useIsPhone } from '../../../ui/layout';
import { Tile } from '../../../ui/tile';
import { space } from '../../../ui/tokens';
import type { CommentFormState } from './use-comment-form';

const words = t.sharing.comments;

const compliments = [
  { ...words.compliments.wow, icon: 'noto:star-struck' },
  { ...words.compliments.funny, icon: 'noto:face-with-tears-of-joy' },
  { ...words.compliments.more, icon: 'noto:clapping-hands' },
] as const;

function Compliments({ sendCompliment, sentCompliments }: CommentFormState): ReactNode {
  const isPhone = useIsPhone();
  return (
    <>
      <Label text={words.saySomething} icon="ph:sparkle" variant="small" />
      <View style={styles.row}>
        {compliments.map(({ label, text, icon }) => (
          <Tile
            key={label}
            label={label}
            tint="butter"
            disabled={sentCompliments.includes(text)}
            onPress={() => sendCompliment(text)}
            style={styles.compliment}
          >
            <Icon name={icon} size={isPhone ? 32 : 44} />
          </Tile>
        ))}
      </View>
    </>
  );
}

export function CommentForm({
  typing,
  ...form
}: CommentFormState & { typing: boolean }): ReactNode {
  const { control, sendTyped } = form;
  return (
    <View style={styles.form}>
      {!typing && <Compliments {...form} />}
      <FormField
        control={control}
        name="text"
        label={words.field}
        hideLabel
        placeholder={words.placeholder}
        enterKeyHint="send"
        onSubmitEditing={() => void sendTyped()}
        inputStyle={styles.input}
        trailing={
          <Button
            label={words.send}
            icon="ph:paper-plane-tilt"
            tone="lilac"
            size="small"
            onPress={sendTyped}
            style={styles.send}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  row: { flexDirection: 'row', gap: space.sm },
  compliment: { flex: 1 },
  input: { fontSize: 16 },
  send: { boxShadow: 'none', paddingHorizontal: space.md, borderRadius: space.lg },
});
