// Add Child and Edit Child: what each starts its form from.
import type { ReactNode } from 'react';
import { failureText } from '../../data/server-hooks';
import { useChildren } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { ErrorState, Loading } from '../../ui/states';
import { detailsOf, newDetails } from './child-details';
import { ChildForm } from './child-form';

export function AddChildScreen(): ReactNode {
  const siblings = useChildren().data?.items ?? [];
  return (
    <Screen title={t.children.add} maxWidth={1180}>
      <ChildForm initial={newDetails(siblings)} />
    </Screen>
  );
}

export function EditChildScreen({ route }: ScreenProps<'EditChild'>): ReactNode {
  const { data, error, isPending, refetch } = useChildren();
  const child = data?.items.find(({ id }) => id === route.params.childId);
  return (
    <Screen title={t.children.edit} maxWidth={1180}>
      {child && <ChildForm child={child} initial={detailsOf(child)} />}
      {isPending && <Loading />}
      {!child && !isPending && (
        <ErrorState
          message={error ? failureText(error) : refusalText('not_found')}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
