// The ways to buy here: the device's store with its own prices, a checkout page, or neither.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnlineGuard } from '../../data/connection-hooks';
import { useBuy, usePlans } from '../../data/store-hooks';
import { openStore } from '../../platform/store';
import { openPage } from '../../platform/web-pages';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';

const words = t.subscription;
const buyButton = { label: words.buy, icon: 'ph:crown-simple', tone: 'parent' } as const;

function StorePlans({ productIds }: { productIds: string[] }): ReactNode {
  const plans = usePlans(productIds);
  const buy = useBuy();
  const isOnline = useOnlineGuard();
  if (plans.isPending) return <Loading />;
  if (!plans.data?.length) {
    return (
      <>
        <Notice kind="error" text={words.storeFailed} />
        <Button
          label={t.common.tryAgain}
          icon="ph:arrow-clockwise"
          busy={plans.isFetching}
          onPress={plans.refetch}
        />
      </>
    );
  }
  return plans.data.map((plan) => {
    const price = words.price(plan.price, plan.period);
    return (
      <View key={plan.productId} style={styles.offer}>
        <View>
          <Text variant="large" center>
            {price}
          </Text>
          {plan.freeTrial && (
            <Text tone="soft" center>
              {words.afterTrial(plan.freeTrial)}
            </Text>
          )}
        </View>
        <Button
          {...buyButton}
          spokenLabel={words.buyFor(price)}
          busy={buy.isPending}
          onPress={() => isOnline() && buy.mutate(plan)}
        />
      </View>
    );
  });
}

export function BuyOptions({ productIds, checkoutUrl }: Schemas['SubscriptionOffer']): ReactNode {
  const isOnline = useOnlineGuard();
  if (openStore) return <StorePlans productIds={productIds} />;
  if (!checkoutUrl) return <Notice icon="ph:device-tablet" text={words.whereToBuy} />;
  return (
    <View style={styles.offer}>
      <Button {...buyButton} onPress={() => isOnline() && openPage(checkoutUrl)} />
      <Text variant="hint" center>
        {words.priceAtCheckout}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.tile,
    backgroundColor: color.foam,
  },
});
