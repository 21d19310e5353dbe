// Reports a story, one of its pictures or its author.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReport } from '../../../data/outbox-hooks';
import { t } from '../../../text/t';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { useLayout } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { ReportSheet, type ReportTarget } from '../../../ui/report-sheet';
import { useAppNavigation } from '../../../ui/routes';
import { space } from '../../../ui/tokens';
import type { ReadableStory } from '../leaves';
import { BlockButton } from './block-button';

const words = t.sharing.reports;

interface ReportButtonProps {
  story: ReadableStory;
  /** Left out for the child's own story. */
  author?: Schemas['Person'];
}

function targetsIn({ story, author }: ReportButtonProps): [ReportTarget, ...ReportTarget[]] {
  const pictures = story.pages.flatMap(({ image }, index): ReportTarget[] =>
    image
      ? [
          {
            targetType: 'picture',
            targetId: image.id,
            label: words.picture(index + 1),
            picture: <Picture url={image.thumbnailUrl} style={styles.thumbnail} />,
          },
        ]
      : [],
  );
  const profile: ReportTarget[] = author
    ? [
        {
          targetType: 'profile',
          targetId: author.id,
          label: author.nickname,
          picture: <Avatar child={author} />,
        },
      ]
    : [];
  return [
    {
      targetType: 'story',
      targetId: story.id,
      label: words.story,
      picture: <Icon name="noto:open-book" size={48} />,
    },
    ...profile,
    ...pictures,
  ];
}

export function ReportButton(props: ReportButtonProps): ReactNode {
  const { isWide } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useAppNavigation();
  const queueReport = useReport();
  const report = (details: Schemas['NewReport']): void => {
    queueReport(details);
    // What upset the child goes away at once, even before the server has heard.
    if (props.author) navigation.goBack();
  };
  return (
    <>
      <Button
        label={words.report}
        icon="ph:flag"
        iconOnly={!isWide}
        tone="night"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet targets={targetsIn(props)} onReport={report} onClose={() => setIsOpen(false)}>
          {props.author && <BlockButton person={props.author} />}
        </ReportSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 68, height: 51, borderRadius: space.sm } });
