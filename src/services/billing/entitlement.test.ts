import {
  createDeferred,
  createTestServices,
  relaunchServices,
} from '../../../test/factories/services';
import { saveBillingResult, verifyEntitlement } from './entitlement';

const OWNED = { kind: 'owned', purchaseRef: 'purchase-1' };

let services;

beforeEach(() => {
  services = createTestServices();
});

const isUnlocked = () => services.entitlement.state.getState().weatherUnlocked;

test('offline, the entitlement verified before a relaunch stands', async () => {
  await saveBillingResult(services, OWNED);
  services = await relaunchServices(services);
  services.device.billing.entitlementResult = { kind: 'unavailable' };
  await verifyEntitlement(services);
  expect(isUnlocked()).toBe(true);
});

describe.each(['unavailable', 'cancelled', 'failed'])('the result %s', (kind) => {
  test('does not grant the entitlement', async () => {
    await saveBillingResult(services, { kind });
    expect(isUnlocked()).toBe(false);
  });

  test('does not revoke the entitlement', async () => {
    await saveBillingResult(services, OWNED);
    await saveBillingResult(services, { kind });
    expect(isUnlocked()).toBe(true);
  });
});

test('a successful answer of not_owned revokes the entitlement', async () => {
  await saveBillingResult(services, OWNED);
  await verifyEntitlement(services);
  expect(isUnlocked()).toBe(false);
});

test('a pending purchase is remembered and grants nothing', async () => {
  await saveBillingResult(services, { kind: 'pending' });
  expect(services.entitlement.state.getState()).toMatchObject({
    weatherUnlocked: false,
    isPurchasePending: true,
  });
});

describe('a query that began before a purchase', () => {
  test('does not revoke it once it is saved', async () => {
    const query = createDeferred();
    services.device.billing.getEntitlement = () => query.promise;
    const verification = verifyEntitlement(services);
    await saveBillingResult(services, OWNED);
    query.resolve({ kind: 'not_owned' });
    await verification;
    expect(isUnlocked()).toBe(true);
  });

  test('does not revoke it while it is being written', async () => {
    await Promise.all([verifyEntitlement(services), saveBillingResult(services, OWNED)]);
    expect(isUnlocked()).toBe(true);
  });
});
