// The dashboard's Subscription tab: the plan and its status, Buy, Restore, and the terms.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import { failureText, useServerQuery } from '../../data/server-hooks';
import { useRestore } from '../../data/store-hooks';
import { openStore } from '../../platform/store';
import { openPage } from '../../platform/web-pages';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { useLayout } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { PageLinks } from '../../ui/page-links';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { space } from '../../ui/tokens';
import { BuyOptions } from './buy-options';
import { PlanComparison } from './plan-comparison';
import { hasPremium, PlanStatus } from './plan-status';

const words = t.subscription;

const STORE_SUBSCRIPTIONS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

function manage(store: Schemas['StoreName'], checkoutUrl: string | null): Promise<unknown> {
  return checkoutUrl && !openStore
    ? openPage(checkoutUrl)
    : Linking.openURL(STORE_SUBSCRIPTIONS[store]);
}

export function SubscriptionTab(): ReactNode {
  const { margin } = useLayout();
  const subscription = useServerQuery('parent', '/subscription');
  const offer = useServerQuery('parent', '/subscription/offer');
  const restore = useRestore((found) =>
    hasPremium(found) ? showToast(words.restored, 'success') : showToast(words.nothingToRestore),
  );

  if (!subscription.data) return <LoadingOrError query={subscription} explain={failureText} />;
  if (!offer.data) return <LoadingOrError query={offer} explain={failureText} />;
  const { store } = subscription.data;
  return (
    <ScrollView contentContainerStyle={[styles.tab, { padding: margin }]}>
      <Columns>
        <Card style={styles.grow}>
          <PlanStatus subscription={subscription.data} />
          {!hasPremium(subscription.data) && <BuyOptions {...offer.data} />}
          <View style={styles.actions}>
            <Button
              label={words.restore}
              icon="ph:arrow-counter-clockwise"
              size="small"
              busy={restore.isPending}
              onPress={() => restore.mutate()}
              style={styles.grow}
            />
            {store && (
              <Button
                label={words.manage}
                icon="ph:storefront"
                size="small"
                onPress={() => manage(store, offer.data.checkoutUrl)}
                style={styles.grow}
              />
            )}
          </View>
          <View style={styles.smallPrint}>
            <Text variant="hint" center>
              {words.smallPrint}
            </Text>
            <PageLinks />
          </View>
        </Card>
        <PlanComparison style={styles.grow} />
      </Columns>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: { width: '100%', maxWidth: 1240, marginHorizontal: 'auto', gap: space.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  grow: { flexGrow: 1 },
  smallPrint: { marginTop: 'auto' },
});
