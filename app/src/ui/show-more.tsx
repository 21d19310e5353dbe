// The button under a list that has further pages.
import type { ReactNode } from 'react';
import { t } from '../text/t';
import { Button, type ButtonProps } from './button';

interface ShowMoreProps extends Partial<Pick<ButtonProps, 'label' | 'tone' | 'size'>> {
  query: { hasNextPage: boolean; isFetchingNextPage?: boolean; fetchNextPage: () => unknown };
}

export function ShowMore({ query, label = t.common.showMore, ...look }: ShowMoreProps): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Button
      {...look}
      label={label}
      icon="ph:caret-down"
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
