import { PLANS, type Plan } from './subscription';

/** The id of each plan's subscription product, the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<Plan, string> = {
  value: 'moonread.value.monthly',
  smart: 'moonread.smart.monthly',
};

export function findPlanByProductId(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}
