// Offers to make a profile again, for stories that a restore left only on this tablet.
import type { ReactNode } from 'react';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { titleOf } from '../../ui/cover';
import { Notice } from '../../ui/notice';
import { useAppNavigation } from '../../ui/routes';

const words = t.children.lost;

export function LostChildCard({ id, title }: { id: string; title: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card>
      <Notice kind="warning" title={words.title} text={words.message(titleOf({ title }))} />
      <Button
        label={words.bringBack}
        icon="ph:arrow-counter-clockwise"
        tone="parent"
        size="small"
        onPress={() => navigation.navigate('AddChild', { lostId: id })}
      />
    </Card>
  );
}
