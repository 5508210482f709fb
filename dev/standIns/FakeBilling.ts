import type { Billing, PlanOffer } from '../../src/services/billing';
import type { GetBehavior } from '../behaviors';

const PLANS: PlanOffer[] = [
  { plan: 'annual', price: '47.99', currency: 'USD' },
  { plan: 'monthly', price: '7.99', currency: 'USD' },
];

export class FakeBilling implements Billing {
  constructor(private readonly getBehavior: GetBehavior) {}

  getPlans(): Promise<PlanOffer[]> {
    const behavior = this.getBehavior('billing');
    if (behavior === 'offline') return Promise.reject(new Error('FakeBilling is set to offline'));
    return Promise.resolve(behavior === 'no-plans' ? [] : PLANS);
  }
}
