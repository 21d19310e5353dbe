// The comment being written, and the return of one that the server turned down.
import { NewComment } from '@storytelling/api/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import * as z from 'zod';
import { useCommentBox } from '../../../data/outbox-hooks';
import { useChildPreference } from '../../../data/preference-hooks';
import { refusalText } from '../../../text/refusals';
import { t } from '../../../text/t';
import { confirm } from '../../../ui/confirm';
import { resolverFor } from '../../../ui/form-field';
import { useUnsavedGuard } from '../../../ui/use-unsaved-guard';

const words = t.sharing.comments;
const resolver = resolverFor(z.object({ text: z.string().trim().pipe(NewComment.shape.text) }));

const reminder = {
  title: words.reminder,
  message: words.reminderHint,
  confirmLabel: words.reminderOk,
};

export interface CommentFormState {
  control: Control<{ text: string }>;
  sendTyped: () => Promise<void>;
  sendCompliment: (text: string) => void;
  /** Each goes once a visit, however often its tile is tapped. */
  sentCompliments: string[];
}

export function useCommentForm(storyId: string): CommentFormState {
  const { refused, send, dismissRefused } = useCommentBox(storyId);
  const [wasReminded, setWasReminded] = useChildPreference('commentReminder', false);
  const [sentCompliments, setSentCompliments] = useState<string[]>([]);
  const { control, formState, handleSubmit, getValues, setError, reset } = useForm({
    resolver,
    defaultValues: { text: '' },
  });
  const isEmpty = useWatch({ control, name: 'text', compute: (text) => text === '' });
  useUnsavedGuard(formState.isDirty && !isEmpty);

  // A refused comment that the child rubs out must not come back at the next visit.
  const wasEmptied = formState.isDirty && isEmpty;
  const letGo = useEffectEvent(dismissRefused);
  useEffect(() => {
    if (wasEmptied) letGo();
  }, [wasEmptied]);

  const { id: refusedId, text: refusedText, code } = refused ?? {};
  useEffect(() => {
    if (!refusedId) return;
    // The child may have begun another comment meanwhile, which must not be lost either.
    reset({ text: `${refusedText} ${getValues('text')}`.trim() });
    setError('text', { type: 'server', message: refusalText(code) });
  }, [refusedId, refusedText, code, getValues, reset, setError]);

  const sendTyped = handleSubmit(async ({ text }) => {
    if (!wasReminded && !(await confirm(reminder))) return;
    setWasReminded(true);
    dismissRefused();
    reset({ text: '' });
    send(text);
  });
  const sendCompliment = (text: string): void => {
    setSentCompliments([...sentCompliments, text]);
    send(text);
  };
  return { control, sendTyped, sendCompliment, sentCompliments };
}
