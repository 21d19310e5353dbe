// What can reach a child from other families, and the parent's switch for each.
import { enums } from '@storytelling/api/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { Label } from '../../ui/label';
import { ChoiceRow, SwitchRow } from '../../ui/option-rows';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import type { DetailsControl } from './child-details';

const words = t.children;

const requestIcons = {
  open: 'ph:user-plus',
  ask_first: 'ph:hand-palm',
  closed: 'ph:prohibit',
} as const;

const switches = [
  { name: 'commentsOn', icon: 'ph:chat-circle' },
  { name: 'exploreOn', icon: 'ph:compass' },
  { name: 'picturesOn', icon: 'ph:paint-brush' },
] as const;

export function SafetyCard({ control }: { control: DetailsControl }): ReactNode {
  const { value, onChange } = useController({ control, name: 'switches' }).field;
  return (
    <Card title={words.safety} style={styles.card}>
      <Text variant="hint">{words.promise}</Text>
      <Label text={words.requests} variant="small" />
      <View role="radiogroup" aria-label={words.requests} style={styles.choices}>
        {enums.FriendRequestRule.map((rule) => (
          <ChoiceRow
            key={rule}
            {...words.requestChoices[rule]}
            icon={requestIcons[rule]}
            selected={value?.friendRequests === rule}
            onPress={() => onChange({ ...value, friendRequests: rule })}
          />
        ))}
      </View>
      {switches.map(({ name, icon }) => (
        <SwitchRow
          key={name}
          {...words.switches[name]}
          icon={icon}
          value={value?.[name] === true}
          onChange={(isOn) => onChange({ ...value, [name]: isOn })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  choices: { gap: space.sm },
});
