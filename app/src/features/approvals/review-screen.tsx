// Approval Review as a screen of its own: on a narrow window, and to change an approved story's audience.
import type { ReactNode } from 'react';
import { t } from '../../text/t';
import { useLayout } from '../../ui/layout';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { Review } from './review';

export function ApprovalReviewScreen({
  route,
  navigation,
}: ScreenProps<'ApprovalReview'>): ReactNode {
  const { isWide } = useLayout();
  return (
    <Screen title={t.approvals.title} backdrop="parent" scroll={!isWide} maxWidth={1100}>
      <Review storyId={route.params.storyId} onDecided={() => navigation.goBack()} />
    </Screen>
  );
}
