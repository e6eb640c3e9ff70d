import { SubscriptionScreen } from './SubscriptionScreen';

export const subscriptionScreens = {
  Subscription: {
    screen: SubscriptionScreen,
    linking: 'subscription',
    options: { animation: 'slide_from_bottom' as const },
  },
};
