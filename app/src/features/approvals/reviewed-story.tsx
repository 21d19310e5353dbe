// Everything that others would read, with flagged words highlighted and changes marked.
import type { Schemas } from '@storytelling/api';
import { portraitSvg } from '@storytelling/art/puppet/puppet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cellKey } from '../../data/drafts/cells';
import { t } from '../../text/t';
import { MarkedText } from '../../ui/marked-text';
import { Notice } from '../../ui/notice';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import { ChangeMark } from './change-mark';
import { FlagSummary } from './flag-summary';
import { marksIn } from './flags';
import { ReviewedPage } from './reviewed-page';

const words = t.approvals;

type Review = Schemas['Review'];

function CastMember({
  review,
  character,
}: {
  review: Review;
  character: Schemas['StoryCharacter'];
}): ReactNode {
  const key = cellKey.character(character.id);
  const marked = (field: Schemas['CharacterField'], text: string): ReactNode => {
    const flags = review.flags.filter((flag) => flag.key === key && flag.field === field);
    return (
      <MarkedText
        text={text}
        language={review.story.language}
        marks={marksIn(text, flags)}
        variant={field === 'name' ? 'body' : 'hint'}
      />
    );
  };
  return (
    <View style={styles.member}>
      <SvgView svg={portraitSvg(character)} width={36} height={36} />
      <View style={styles.details}>
        <Text>
          {marked('name', character.name)}
          {words.character(character.age, t.character.emotions[character.emotion])}
        </Text>
        {character.trait ? marked('trait', character.trait) : null}
      </View>
      <ChangeMark review={review} cell={key} />
    </View>
  );
}

export function ReviewedStory({ review }: { review: Review }): ReactNode {
  const { story, flags, changes } = review;
  const facts = [
    t.common.by(story.author.nickname),
    t.common.genres[story.genre],
    t.common.themes[story.theme],
    words.pages(story.pages.length),
  ];
  const titleFlags = flags.filter(({ key }) => key === 'title');
  return (
    <>
      <View>
        <MarkedText
          text={story.title}
          language={story.language}
          marks={marksIn(story.title, titleFlags)}
          variant="heading"
        />
        <Text variant="hint">{facts.join(' · ')}</Text>
      </View>
      <ChangeMark review={review} cell="title" />
      <FlagSummary {...review} />
      {Boolean(changes?.length) && (
        <Notice icon="ph:pencil-simple" title={words.changes} text={words.changesHint} />
      )}
      {story.characters.length > 0 && (
        <View style={styles.cast}>
          {story.characters.map((character) => (
            <CastMember key={character.id} review={review} character={character} />
          ))}
        </View>
      )}
      {story.pages.map((page, index) => (
        <ReviewedPage key={page.id} review={review} page={page} number={index + 1} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  cast: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.tile,
    backgroundColor: color.parent,
  },
  details: { flexShrink: 1 },
});
