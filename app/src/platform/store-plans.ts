// Reads a plan's price, period and free trial from either store's description of a product.
import type { PricingPhaseAndroid, ProductSubscription, SubscriptionOffer } from 'expo-iap';
import type { Period, Plan } from './store-types';

const UNITS = ['day', 'week', 'month', 'year'] as const;

/** Apple spells the unit out, and Play gives its initial. */
function periodOf(count: number, name?: string | null): Period | undefined {
  const unit = UNITS.find((each) => name && each.startsWith(name.toLowerCase()));
  return unit && count > 0 ? { count, unit } : undefined;
}

function isoPeriod(text = '', times = 1): Period | undefined {
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(text) ?? [];
  return periodOf(Number(count) * times, unit);
}

const phasesOf = (offer?: SubscriptionOffer): PricingPhaseAndroid[] =>
  offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
const isFree = (phase: PricingPhaseAndroid): boolean => Number(phase.priceAmountMicros) === 0;

export function planOf(product: ProductSubscription, mayHaveTrial: boolean): Plan {
  const offers = product.subscriptionOffers ?? [];
  if (product.platform === 'ios') {
    const trial = offers.find(
      ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
    )?.period;
    return {
      productId: product.id,
      price: product.displayPrice,
      period: periodOf(
        Number(product.subscriptionPeriodNumberIOS),
        product.subscriptionPeriodUnitIOS,
      ),
      freeTrial: trial && mayHaveTrial ? periodOf(trial.value, trial.unit) : undefined,
    };
  }
  // An offer with one phase is the base plan. Any offer's last phase is the price that goes on.
  const offer =
    offers.find((each) => phasesOf(each).some(isFree)) ??
    offers.find((each) => phasesOf(each).length === 1);
  const [free, lasting] = [phasesOf(offer).find(isFree), phasesOf(offer).at(-1)];
  return {
    productId: product.id,
    price: lasting?.formattedPrice ?? product.displayPrice,
    period: isoPeriod(lasting?.billingPeriod),
    freeTrial: isoPeriod(free?.billingPeriod, free?.billingCycleCount),
    offerToken: offer?.offerTokenAndroid ?? undefined,
  };
}
