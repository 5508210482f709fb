import dayjs from 'dayjs';
import type { Plan } from '../../src/api/generated';
import type { PlanOffer } from '../../src/domain/entitlement/plans';
import { BillingError, releaseBilling, type Billing } from '../../src/services/billing';
import type { GetBehavior } from '../behaviors';

const PLANS: PlanOffer[] = [
  { plan: 'annual', price: '47.99', currency: 'USD' },
  { plan: 'monthly', price: '7.99', currency: 'USD' },
];
export const STORE_LATENCY_MS = 50;

/** A store whose receipts the dev server accepts. It remembers its purchases until the app restarts. */
export class FakeBilling implements Billing {
  private readonly receipts: string[] = [];

  constructor(
    private readonly getBehavior: GetBehavior,
    private readonly showMessage: (message: string) => void,
  ) {}

  readonly getEntitlement: Billing['getEntitlement'] = api => releaseBilling.getEntitlement(api);

  async getPlans(): Promise<PlanOffer[]> {
    await this.connectToStore();
    return this.getBehavior('billing') === 'no-plans' ? [] : PLANS;
  }

  async purchase(plan: Plan): Promise<string> {
    await this.connectToStore();
    const behavior = this.getBehavior('billing');
    if (behavior === 'cancel') throw new BillingError('cancelled', 'FakeBilling is set to cancel');
    if (behavior === 'fail') throw new BillingError('failed', 'FakeBilling is set to fail');
    const receipt = JSON.stringify({
      issuer: 'FakeBilling',
      purchaseId: Math.random().toString(36).slice(2),
      plan,
      expiresAt: dayjs()
        .add(1, plan === 'annual' ? 'year' : 'month')
        .toISOString(),
    });
    this.receipts.push(receipt);
    return receipt;
  }

  async restore(): Promise<string[]> {
    await this.connectToStore();
    return [...this.receipts];
  }

  async manage(): Promise<void> {
    await this.connectToStore();
    this.showMessage('Test store: a real one opens its subscription page here.');
  }

  private async connectToStore(): Promise<void> {
    await new Promise(resolve => setTimeout(resolve, STORE_LATENCY_MS));
    if (this.getBehavior('billing') === 'offline' || this.getBehavior('network') === 'offline')
      throw new BillingError('offline', 'FakeBilling is set to offline');
  }
}
