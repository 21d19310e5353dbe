// The Subscription tab, and the prompt that a child sees without premium.
import type { Period } from '../../platform/store-types';
import { counted } from '../numbers';

const every = ({ count, unit }: Period): string =>
  count === 1 ? `a ${unit}` : `every ${counted(count, unit)}`;

export const subscription = {
  yourPlan: 'Your plan',
  free: 'Free',
  premium: 'Premium',
  statuses: { none: 'Not subscribed', trial: 'Free trial', active: 'Active', expired: 'Expired' },
  summaries: {
    none: 'Each child can keep one story and paint two pictures. Premium starts with a free trial.',
    trial: 'All of your children have everything in Premium.',
    active: 'All of your children have everything in Premium.',
    expired: 'Every story can still be read, but no new pictures can be painted.',
  },
  trialEnds: 'Trial ends',
  renews: 'Renews',
  firstPayment: 'First payment',
  ends: 'Premium ends',
  ended: 'Ended',
  billedBy: 'Billed by',
  stores: { apple: 'App Store', google: 'Google Play' },
  cancelled: 'You have cancelled, so you won’t be charged again.',
  paymentProblem:
    'The store couldn’t take your last payment. Update your payment details there to keep Premium.',
  price: (price: string, period?: Period): string => (period ? `${price} ${every(period)}` : price),
  afterTrial: ({ count, unit }: Period): string => `after ${counted(count, unit)} free`,
  buy: 'Buy',
  buyFor: (price: string): string => `Buy for ${price}`,
  priceAtCheckout: 'You’ll see the price before you pay.',
  restore: 'Restore',
  manage: 'Manage or cancel',
  whereToBuy:
    'To subscribe, open the app on an iPad, iPhone or Android device. Premium then works here too.',
  storeFailed: 'The store didn’t answer. Check that you’re signed in to it, then try again.',
  bought: 'Thank you! Premium is on its way.',
  pending: 'The store is waiting for approval or payment. Premium starts when it goes through.',
  notConfirmedYet: 'We couldn’t confirm your purchase yet. It’s safe, and we’ll keep trying.',
  restored: 'Premium is restored.',
  nothingToRestore: 'No active subscription was found.',
  compare: {
    title: 'One subscription for the whole family',
    feature: 'For each child',
    rows: [
      ['Stories', '1', 'No limit'],
      ['Painted pictures', '2 in all', '9 a story'],
      ['Drawing and friends', 'Included', 'Included'],
      ['Advertising', 'None', 'None'],
    ],
  },
  smallPrint:
    'Premium renews by itself, and is charged to your store account, unless you cancel at least 24 hours before a period ends.',
  prompt: {
    stories: {
      title: 'Want room for more stories?',
      message:
        'Your shelf is full for now. Ask a grown-up about Premium. You can keep adding to the stories you have!',
    },
    pictures: {
      title: 'Want more pictures?',
      message:
        'The paint pots are closed for now. Ask a grown-up about Premium. Your pictures are safe, and you can draw your own!',
    },
    ask: 'Ask a grown-up',
    notNow: 'Not now',
  },
};
