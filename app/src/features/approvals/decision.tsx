// Approves a waiting story for an audience, or declines it. For an approved story, changes the audience.
import type { Schemas } from '@storytelling/api';
import { limits } from '@storytelling/api/limits';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/server-hooks';
import { lengthOf } from '../../text/length';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { titleOf } from '../../ui/cover';
import { Field } from '../../ui/field';
import { showToast } from '../../ui/toast';
import { AudienceChoices } from './audience-choices';

const words = t.approvals;

interface Choices {
  visibility: Schemas['Visibility'];
  note: string;
}

interface DecisionProps {
  review: Schemas['Review'];
  choices: Choices;
  onChoose: (choices: Choices) => void;
  onDecided?: () => void;
}

export function Decision({ review, choices, onChoose, onDecided }: DecisionProps): ReactNode {
  const { story, submissionId } = review;
  const { visibility, note } = choices;
  const params = { path: { id: story.id } };
  const thenSay = (message: string) => ({
    onSuccess(): void {
      showToast(message, 'success');
      onDecided?.();
    },
  });
  const approve = useServerAction(
    'parent',
    (api) =>
      api.POST('/stories/{id}/decision', {
        params,
        body: { submissionId, decision: 'approve', visibility },
      }),
    thenSay(words.approved(titleOf(story))),
  );
  const decline = useServerAction(
    'parent',
    (api) =>
      api.POST('/stories/{id}/decision', {
        params,
        body: { submissionId, decision: 'decline', note },
      }),
    thenSay(words.declined(story.author.nickname)),
  );
  const save = useServerAction(
    'parent',
    (api) => api.PUT('/stories/{id}/visibility', { params, body: { visibility } }),
    thenSay(words.audienceSaved),
  );
  const { max } = limits.DeclineNote;
  const isTooLong = lengthOf(note) > max;
  return (
    <>
      <AudienceChoices
        review={review}
        value={visibility}
        onChange={(chosen) => onChoose({ note, visibility: chosen })}
      />
      {story.status === 'approved' ? (
        <Button
          label={t.common.save}
          icon="ph:check"
          tone="parent"
          busy={save.isPending}
          onPress={save.mutate}
        />
      ) : (
        <>
          <Button
            label={words.approve}
            icon="ph:check"
            tone="parent"
            busy={approve.isPending}
            disabled={decline.isPending}
            onPress={approve.mutate}
          />
          <Field
            label={words.note(story.author.nickname)}
            placeholder={`${words.note(story.author.nickname)}…`}
            hideLabel
            multiline
            value={note}
            onChangeText={(typed) => onChoose({ visibility, note: typed })}
            max={max}
            error={isTooLong ? t.common.invalid.tooLong(max) : undefined}
          />
          <Button
            label={note.trim() ? words.declineWithNote : words.decline}
            icon="ph:arrow-u-up-left"
            busy={decline.isPending}
            disabled={isTooLong || approve.isPending}
            onPress={decline.mutate}
          />
        </>
      )}
    </>
  );
}
