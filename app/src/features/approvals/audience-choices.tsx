// Who will read the story, with the friends named and whatever would delay the sharing.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Notice } from '../../ui/notice';
import { ChoiceRow } from '../../ui/option-rows';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

const words = t.approvals;

interface AudienceChoicesProps {
  review: Schemas['Review'];
  value: Schemas['Visibility'];
  onChange: (visibility: Schemas['Visibility']) => void;
}

export function AudienceChoices({ review, value, onChange }: AudienceChoicesProps): ReactNode {
  const { story, friends, flags, hasFreehand } = review;
  const { nickname } = story.author;
  const exploreIsOff = useServerQuery('device', '/sharing-settings').data?.explore === 'off';
  const friendNames = friends.map((friend) => friend.nickname).join(', ');
  const choices = [
    { visibility: 'family', icon: 'ph:house', description: words.familyHint(nickname) },
    {
      visibility: 'friends',
      icon: 'ph:users',
      description: friendNames || words.noFriends(nickname),
    },
    { visibility: 'everyone', icon: 'ph:globe-hemisphere-west', description: words.everyoneHint },
  ] as const;
  const offered = choices.filter(
    ({ visibility }) => visibility !== 'everyone' || !exploreIsOff || value === visibility,
  );
  return (
    <>
      <Text variant="label" level={3}>
        {words.audience}
      </Text>
      <View role="radiogroup" aria-label={words.audience} style={styles.choices}>
        {offered.map(({ visibility, ...choice }) => (
          <ChoiceRow
            key={visibility}
            {...choice}
            label={words.audiences[visibility]}
            selected={visibility === value}
            onPress={() => onChange(visibility)}
          />
        ))}
      </View>
      {value !== 'family' && (
        <>
          {friends.length > 0 && <Text variant="hint">{words.saysYes}</Text>}
          {flags.length > 0 && (
            <Text variant="hint" tone="onButter">
              {words.held}
            </Text>
          )}
          {flags.length === 0 && hasFreehand && <Notice icon="ph:scribble" text={words.freehand} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
