import { Platform } from 'react-native';
import { planIds } from '../../domain/premium/purchase';
import type { StoreBillingModule } from '../../modules/store-billing';
import type { Billing } from './billing';

export function createStoreBilling(store: StoreBillingModule): Billing {
  return {
    manageUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
    async getPlans() {
      const products = await store.getProducts(planIds);
      return planIds.flatMap((id) =>
        products.filter((product) => product.id === id).map(({ price }) => ({ id, price })),
      );
    },
    purchase: (planId, householdId) => store.purchase(planId, householdId),
    restore: () => store.restore(),
    onUnfinished(listener) {
      const subscription = store.addListener('onPurchase', listener);
      store.getUnfinished().then(
        (purchases) => purchases.forEach((purchase) => listener(purchase)),
        () => undefined, // The store keeps them, and is asked again at the next start.
      );
      return () => subscription.remove();
    },
    finish: ({ receipt }) => store.finish(receipt),
  };
}
