// Add Child and Edit Child: what each starts its form from.
import type { ReactNode } from 'react';
import { failureText } from '../../data/server-hooks';
import { useChildren } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { LoadingOrError } from '../../ui/loading-or-error';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { detailsOf, newDetails } from './child-details';
import { ChildForm } from './child-form';

export function AddChildScreen({ route }: ScreenProps<'AddChild'>): ReactNode {
  const siblings = useChildren().data?.items ?? [];
  return (
    <Screen title={t.children.add} maxWidth={1180}>
      <ChildForm lostId={route.params?.lostId} initial={newDetails(siblings)} />
    </Screen>
  );
}

export function EditChildScreen({ route }: ScreenProps<'EditChild'>): ReactNode {
  const children = useChildren();
  const child = children.data?.items.find(({ id }) => id === route.params.childId);
  return (
    <Screen title={t.children.edit} maxWidth={1180}>
      {child && <ChildForm child={child} initial={detailsOf(child)} />}
      {!children.data && <LoadingOrError query={children} explain={failureText} />}
      {children.data && !child && <EmptyState title={refusalText('not_found')} />}
    </Screen>
  );
}
