// Finds one child by their exact handle, and asks to be their friend.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useOnlineGuard } from '../../data/connection-hooks';
import { useServerAction } from '../../data/server-hooks';
import { useCurrentChild } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { TypedHandle } from '../../text/typed-handle';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField, resolverFor } from '../../ui/form-field';
import { Label } from '../../ui/label';
import { PersonRow } from '../../ui/person-row';
import { showToast } from '../../ui/toast';

const words = t.sharing.friends;
const resolver = resolverFor(z.object({ handle: TypedHandle }));

interface FoundProps {
  child: Schemas['FoundChild'];
  handle: string;
  onAsked: () => void;
}

function Found({ child, handle, onAsked }: FoundProps): ReactNode {
  const ask = useServerAction(
    'child',
    (api) => api.POST('/friend-requests', { body: { handle } }),
    {
      onSuccess() {
        showToast(words.asked, 'success');
        onAsked();
      },
    },
  );
  const mayAsk = child.relation === 'stranger' || child.relation === 'requested';
  return (
    <>
      <PersonRow person={child} detail={words.relations[child.relation]} />
      {mayAsk && (
        <Button
          label={words.ask}
          icon="ph:user-plus"
          tone="main"
          busy={ask.isPending}
          onPress={ask.mutate}
        />
      )}
    </>
  );
}

export function FindFriend(): ReactNode {
  const me = useCurrentChild();
  const isOnline = useOnlineGuard();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver,
    defaultValues: { handle: '' },
  });
  const search = useServerAction(
    'child',
    (api, query: { handle: string }) => api.GET('/friend-search', { params: { query } }),
    {
      onRefusal: ({ code }) =>
        setError('handle', {
          type: 'server',
          message: code === 'not_found' ? words.notFound : refusalText(code),
        }),
    },
  );
  const submit = handleSubmit((query) => isOnline() && search.mutate(query));
  const clear = (): void => {
    search.reset();
    reset();
  };
  return (
    <Card>
      <Label text={words.find} icon="noto:magnifying-glass-tilted-left" variant="large" />
      <FormField
        control={control}
        name="handle"
        label={words.handle}
        icon="ph:at"
        hint={me && words.ownHandle(me.handle)}
        invalidText={words.handleRule}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => void submit()}
        trailing={
          <Button
            label={words.search}
            icon="ph:magnifying-glass"
            tone="lilac"
            size="small"
            busy={search.isPending}
            onPress={submit}
            style={{ boxShadow: 'none' }}
          />
        }
      />
      {search.data && (
        <Found child={search.data} handle={search.variables.handle} onAsked={clear} />
      )}
    </Card>
  );
}
