import { createDeferred, createSignedInDevice } from '../../test/createTestDevice';
import { buildErrorResponse } from '../../test/httpStub';
import { releaseBilling } from '../services/billing';
import { signIn, signOut } from './account';
import { createRuntime } from './createRuntime';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  selectHasPendingReceipt,
  selectIsTierKnown,
  selectPermissions,
} from './entitlement';

const RECEIPTS_ROUTE = 'POST /entitlement/receipts';
const lastVerifiedAt = '2027-01-10T12:00:00.000Z';
const FREE = { tier: 'free', plan: null, expiresAt: null, lastVerifiedAt };
const PRO = { tier: 'pro', plan: 'monthly', expiresAt: '2027-02-10T12:00:00.000Z', lastVerifiedAt };

const getTier = ({ store, clock }) => selectPermissions(store.getState(), clock.now).tier;
const listRoutes = ({ requests }) => requests.map(request => request.route);

function acceptReceipts({ handlers }) {
  handlers[RECEIPTS_ROUTE] = () => {
    handlers['GET /entitlement'] = () => ({ data: PRO });
    return { data: PRO };
  };
}

async function createProDevice() {
  const device = await createSignedInDevice();
  acceptReceipts(device);
  await device.store.dispatch(purchasePlan('monthly'));
  return device;
}

async function createDeviceWithPendingReceipt() {
  const device = await createSignedInDevice();
  device.handlers[RECEIPTS_ROUTE] = () => buildErrorResponse(500, 'internal_error');
  await expect(device.store.dispatch(purchasePlan('monthly'))).rejects.toThrow();
  await device.flushStorage();
  device.requests.length = 0;
  return device;
}

describe('a purchase', () => {
  it('gives Pro when the server accepts the receipt', async () => {
    expect(getTier(await createProDevice())).toBe('pro');
  });

  it.each([
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
    ['offline', 'offline'],
  ])('submits nothing when the store is set to %s', async (behavior, code) => {
    const device = await createSignedInDevice();
    device.behaviors.billing = behavior;
    await expect(device.store.dispatch(purchasePlan('annual'))).rejects.toMatchObject({ code });
    expect(listRoutes(device)).not.toContain(RECEIPTS_ROUTE);
  });

  it('does not start while the server is unavailable', async () => {
    const { store, handlers, services } = await createSignedInDevice();
    handlers['GET /entitlement'] = () => buildErrorResponse(503, 'database_unavailable');
    await expect(store.dispatch(purchasePlan('annual'))).rejects.toThrow();
    expect(await services.billing.restore()).toEqual([]);
  });

  it('does not start for a user who bought Pro on another device', async () => {
    const { store, handlers, services } = await createSignedInDevice();
    handlers['GET /entitlement'] = () => ({ data: PRO });
    await store.dispatch(purchasePlan('annual'));
    expect(await services.billing.restore()).toEqual([]);
  });

  it('is not overwritten by the response to an earlier check', async () => {
    const device = await createSignedInDevice();
    const [requestArrival, delayedResponse] = [createDeferred(), createDeferred()];
    device.handlers['GET /entitlement'] = () => {
      requestArrival.resolve();
      return delayedResponse.promise;
    };
    const earlierCheck = device.store.dispatch(refreshEntitlement());
    await requestArrival.promise;
    device.handlers['GET /entitlement'] = () => ({ data: FREE });
    acceptReceipts(device);
    await device.store.dispatch(purchasePlan('annual'));
    delayedResponse.resolve({ data: FREE });
    await earlierCheck;
    expect(getTier(device)).toBe('pro');
  });

  it('is not claimed by an account that signed in during it', async () => {
    const device = await createSignedInDevice();
    device.services.billing.purchase = async () => {
      await device.store.dispatch(signIn('b@example.com', '123456'));
      return 'receipt';
    };
    await expect(device.store.dispatch(purchasePlan('annual'))).rejects.toThrow();
    expect(listRoutes(device)).not.toContain(RECEIPTS_ROUTE);
  });
});

describe('a receipt whose upload failed', () => {
  it('grants nothing by itself', async () => {
    expect(getTier(await createDeviceWithPendingReceipt())).toBe('free');
  });

  it('is submitted by the first sync after a restart', async () => {
    const device = await createDeviceWithPendingReceipt();
    acceptReceipts(device);
    const { store, sync } = await createRuntime(device.services);
    await sync.syncNow();
    expect(getTier({ ...device, store })).toBe('pro');
    expect(selectHasPendingReceipt(store.getState())).toBe(false);
  });

  it('does not block the pull', async () => {
    const device = await createDeviceWithPendingReceipt();
    await device.sync.syncNow();
    expect(listRoutes(device)).toEqual([RECEIPTS_ROUTE, 'GET /entitlement', 'GET /sync']);
  });

  it('is submitted before sign-out', async () => {
    const device = await createDeviceWithPendingReceipt();
    await device.store.dispatch(signOut());
    expect(listRoutes(device)).toEqual([RECEIPTS_ROUTE, 'POST /auth/sign-out']);
  });

  it('leaves the queue when the server refuses it', async () => {
    const { store, sync, handlers } = await createDeviceWithPendingReceipt();
    handlers[RECEIPTS_ROUTE] = () => buildErrorResponse(400, 'receipt_invalid');
    await sync.syncNow();
    expect(selectHasPendingReceipt(store.getState())).toBe(false);
  });
});

describe('after the expiry', () => {
  it.each([
    ['pro', '2027-02-13T12:00:00.000Z'],
    ['free', '2027-02-13T12:00:00.001Z'],
  ])('the tier without a check is %s at %s', async (expectedTier, time) => {
    const device = await createProDevice();
    device.clock.now = new Date(time);
    device.behaviors.network = 'offline';
    await device.sync.syncNow();
    expect(getTier(device)).toBe(expectedTier);
  });

  it('a successful check ends the grace period', async () => {
    const device = await createProDevice();
    device.clock.now = new Date('2027-02-10T12:00:01.000Z');
    device.handlers['GET /entitlement'] = () => ({ data: FREE });
    await device.sync.syncNow();
    expect(getTier(device)).toBe('free');
  });
});

it('treats the tier as unknown from launch until the first check settles', async () => {
  const { services } = await createSignedInDevice();
  const { store, sync } = await createRuntime(services);
  expect(selectIsTierKnown(store.getState())).toBe(false);
  await sync.syncNow();
  expect(selectIsTierKnown(store.getState())).toBe(true);
});

describe('the release billing', () => {
  it('offers no plans', async () => {
    expect(await releaseBilling.getPlans()).toEqual([]);
  });

  it('produces no receipt from a purchase or a restore', async () => {
    const device = await createSignedInDevice({ billing: releaseBilling });
    acceptReceipts(device);
    const purchase = device.store.dispatch(purchasePlan('annual'));
    await expect(purchase).rejects.toMatchObject({ code: 'unavailable' });
    await device.store.dispatch(restorePurchases());
    expect(getTier(device)).toBe('free');
  });

  it('restores Pro that the operator granted', async () => {
    const device = await createSignedInDevice({ billing: releaseBilling });
    device.handlers['GET /entitlement'] = () => ({ data: { ...PRO, plan: null } });
    await device.store.dispatch(restorePurchases());
    expect(getTier(device)).toBe('pro');
  });
});
