// The family's plan, its status and its dates.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../text/dates';
import { t } from '../../text/t';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { color, space } from '../../ui/tokens';

type Subscription = Schemas['Subscription'];

const words = t.subscription;

const chips = {
  none: { icon: 'ph:circle-dashed', fill: 'fog', tone: 'ink' },
  trial: { icon: 'ph:hourglass-medium', fill: 'butter', tone: 'onButter' },
  active: { icon: 'ph:check-circle-fill', fill: 'mint', tone: 'onMint' },
  expired: { icon: 'ph:warning-circle', fill: 'blush', tone: 'onBlush' },
} as const;

export const hasPremium = ({ status }: Subscription): boolean =>
  status === 'trial' || status === 'active';

function Fact({ name, value }: { name: string; value: string | null }): ReactNode {
  if (!value) return null;
  return (
    <View accessible style={styles.fact}>
      <Text tone="soft">{name}</Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function PlanStatus({ subscription }: { subscription: Subscription }): ReactNode {
  const { status, store, trialEndsAt, renewsAt, endsAt, paymentProblem } = subscription;
  const isPremium = hasPremium(subscription);
  return (
    <>
      <View style={styles.plan}>
        <Icon name={isPremium ? 'noto:crown' : 'noto:open-book'} size={52} />
        <View style={styles.name}>
          <Text variant="hint">{words.yourPlan}</Text>
          <Text variant="heading">{isPremium ? words.premium : words.free}</Text>
        </View>
        <View role="status">
          <Chip label={words.statuses[status]} {...chips[status]} />
        </View>
      </View>
      <Text>{words.summaries[status]}</Text>
      {paymentProblem && <Notice kind="warning" text={words.paymentProblem} />}
      {isPremium && !renewsAt && <Notice text={words.cancelled} />}
      {store && (
        <View>
          <Fact name={words.trialEnds} value={trialEndsAt && formatDate(trialEndsAt)} />
          <Fact
            name={trialEndsAt ? words.firstPayment : words.renews}
            value={renewsAt && formatDate(renewsAt)}
          />
          <Fact name={isPremium ? words.ends : words.ended} value={endsAt && formatDate(endsAt)} />
          <Fact name={words.billedBy} value={words.stores[store]} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  name: { flexGrow: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: color.border,
  },
});
