// Stories that parents have shared with everyone, newest first.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useReportedIds } from '../../data/outbox-hooks';
import { failureText, useServerList } from '../../data/server-hooks';
import { refusalCode } from '../../data/server/failure';
import { t } from '../../text/t';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { StoryShelf } from '../../ui/story-shelf';
import { GenreFilter } from './genre-filter';

const words = t.sharing.explore;

export function ExploreScreen(): ReactNode {
  const [genre, setGenre] = useState<Schemas['Genre']>();
  const { items, loadMore, query } = useServerList('child', '/explore', {
    params: { query: { genre } },
  });
  const reported = useReportedIds();
  const empty: ReactElement = query.data ? (
    <EmptyState title={words.empty} message={words.emptyHint} />
  ) : (
    <LoadingOrError query={query} explain={failureText} />
  );
  return (
    <Screen title={t.common.tabs.Explore} backdrop="sky" back={false} scroll={false} padded={false}>
      {refusalCode(query.error) === 'explore_off' ? (
        <EmptyState title={words.closed} message={words.closedHint} />
      ) : (
        <>
          <GenreFilter genre={genre} onChange={setGenre} />
          <StoryShelf
            key={genre}
            stories={items.filter(({ id }) => !reported.includes(id))}
            onEndReached={loadMore}
            onReturn={query.refetch}
            empty={empty}
          />
        </>
      )}
    </Screen>
  );
}
