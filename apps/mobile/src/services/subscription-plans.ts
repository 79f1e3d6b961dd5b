export interface SubscriptionPlan {
  productId: string;
  title: string;
  months: number;
  priceUsd: number;
}

export const TRIAL_ID = 'trial';
export const TRIAL_DAYS = 14;

export const PLANS: readonly SubscriptionPlan[] = [
  { productId: 'monthly', title: 'Monthly', months: 1, priceUsd: 19.99 },
  { productId: 'six-month', title: 'Six months', months: 6, priceUsd: 99.99 },
  { productId: 'yearly', title: 'Yearly', months: 12, priceUsd: 169.99 },
];
