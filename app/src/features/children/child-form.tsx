// The form behind Add Child and Edit Child, with saving and deleting.
import type { Schemas } from '@storytelling/api';
import { useEffect, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { failureText, useServerAction, useServerQuery } from '../../data/server-hooks';
import { useSessionActions } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { confirm } from '../../ui/confirm';
import { resolverFor } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { space } from '../../ui/tokens';
import { useUnsavedGuard } from '../../ui/use-unsaved-guard';
import { ChildDetails, type TypedDetails, type ValidDetails } from './child-details';
import { ProfileCard } from './profile-card';
import { SafetyCard } from './safety-card';

const words = t.children;
const TYPED_FIELDS = ['nickname', 'handle', 'birthYear'] as const;

function DeleteButton({
  child,
  onDone,
}: {
  child: Schemas['ChildProfile'];
  onDone: (news: string) => void;
}): ReactNode {
  const { id, nickname } = child;
  const { forgetChild } = useSessionActions();
  const deletion = useServerAction(
    'parent',
    (api) => api.DELETE('/children/{id}', { params: { path: { id } } }),
    {
      onSuccess() {
        onDone(words.removed(nickname));
        return forgetChild(id);
      },
    },
  );
  const ask = async (): Promise<void> => {
    const question = {
      title: words.removeTitle(nickname),
      message: words.removeWarning,
      confirmLabel: words.removeConfirm,
    };
    if (await confirm({ ...question, danger: true, audience: 'parent' })) deletion.mutate();
  };
  return (
    <Button
      label={words.remove}
      icon="ph:trash"
      tone="danger"
      busy={deletion.isPending}
      onPress={ask}
      style={styles.action}
    />
  );
}

interface ChildFormProps {
  /** Absent for a new child. */
  child?: Schemas['ChildProfile'];
  /** The id that a lost profile had, so that its stories find it again. */
  lostId?: string;
  initial: TypedDetails;
}

export function ChildForm({ child, lostId, initial }: ChildFormProps): ReactNode {
  const { control, handleSubmit, setError, setValue, getValues, resetField } = useForm({
    resolver: resolverFor(ChildDetails),
    defaultValues: initial,
  });
  const { isDirty, errors } = useFormState({ control });
  const leave = useUnsavedGuard(isDirty);

  const finish = (news: string): void => {
    showToast(news, 'success');
    leave();
  };
  const suggestion = useServerQuery('parent', '/handle-suggestion', { enabled: !child, gcTime: 0 });
  const suggested = suggestion.data?.handle;
  useEffect(() => {
    if (suggested && !getValues('handle')) resetField('handle', { defaultValue: suggested });
  }, [suggested, getValues, resetField]);
  const suggestAnother = async (): Promise<void> => {
    const { data, error } = await suggestion.refetch();
    if (data && !error)
      setValue('handle', data.handle, { shouldDirty: true, shouldValidate: true });
    else showToast(failureText(error), 'error');
  };

  const saving = useServerAction(
    'parent',
    (api, body: ValidDetails) =>
      child
        ? api.PATCH('/children/{id}', { params: { path: { id: child.id } }, body })
        : api.POST('/children', { body: { ...body, id: lostId } }),
    {
      onSuccess: ({ nickname }) => finish(child ? words.saved : words.added(nickname)),
      onRefusal({ code, field }) {
        const place = TYPED_FIELDS.find((name) => name === field) ?? 'root';
        setError(place, { type: 'server', message: refusalText(code) }, { shouldFocus: true });
      },
    },
  );

  return (
    <Columns>
      <ProfileCard control={control} onSuggestHandle={suggestAnother} />
      <>
        <SafetyCard control={control} />
        {errors.root?.message !== undefined && <Notice kind="error" text={errors.root.message} />}
        <View style={styles.actions}>
          {child && <DeleteButton child={child} onDone={finish} />}
          <Button
            label={t.common.save}
            icon="ph:check"
            tone="parent"
            busy={saving.isPending}
            onPress={handleSubmit((details) => saving.mutate(details))}
            style={styles.action}
          />
        </View>
      </>
    </Columns>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.md },
  action: { flex: 1 },
});
