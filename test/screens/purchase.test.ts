import { createFakeDevice } from '../fakes/createFakeDevice';
import { openTab, tapButton } from '../support/actions';
import { dispatchEvent } from '../support/clock';
import { createEntitledDevice } from '../support/fixtures';
import { startLog } from '../support/flows';
import { expectNoText, expectText, getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';

const PURCHASE_BUTTON = 'Unlock for $9.99';
const UNLOCKED_TITLE = 'Weather capture is unlocked';
const OWNED_RESULT = { kind: 'owned', purchaseRef: 'purchase-1' } as const;

async function openPurchaseScreen(device = createFakeDevice()) {
  await renderApp({ device });
  await openTab('Settings');
  await tapButton('Weather capture');
  return device.billing;
}

describe('purchase screen', () => {
  it('enables capture on the log that opened it', async () => {
    await renderApp();
    await startLog();

    await tapButton('Capture weather', PURCHASE_BUTTON, 'Done', 'Capture weather');

    expectText('6 mph from SW');
  });

  it.each([
    ['cancelled', 'Purchase canceled'],
    ['failed', 'The purchase didn’t go through'],
    ['unavailable', 'The store isn’t available'],
  ] as const)(
    'explains the result "%s" and allows another attempt',
    async (kind, expectedTitle) => {
      const billing = await openPurchaseScreen();
      billing.purchaseResult = { kind };

      await tapButton(PURCHASE_BUTTON);

      expectText(expectedTitle);
      expect(getButton(PURCHASE_BUTTON)).toBeEnabled();
    },
  );

  it('offers a retry when the store returns no price', async () => {
    const device = createFakeDevice();
    device.billing.price = null;
    const billing = await openPurchaseScreen(device);
    expectText('The store isn’t available');
    billing.price = '€10.99';

    await tapButton('Try the store again');

    expect(getButton('Unlock for €10.99')).toBeEnabled();
  });

  it('restores an earlier purchase', async () => {
    const billing = await openPurchaseScreen();
    billing.entitlementResult = OWNED_RESULT;

    await tapButton('Restore purchase');

    expectText(UNLOCKED_TITLE);
  });

  it('says when there is no purchase to restore', async () => {
    await openPurchaseScreen();

    await tapButton('Restore purchase');

    expectText('No purchase to restore');
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const billing = await openPurchaseScreen();
    billing.purchaseResult = { kind: 'pending' };
    await tapButton(PURCHASE_BUTTON);
    return billing;
  }

  it('prevents a second purchase', async () => {
    await startPendingPurchase();

    expectText('Your purchase is pending');
    expect(getButton(PURCHASE_BUTTON)).toBeDisabled();
  });

  it('grants the entitlement when the store confirms it', async () => {
    const billing = await startPendingPurchase();
    billing.entitlementResult = OWNED_RESULT;

    await dispatchEvent(() => billing.emitChange());

    expectText(UNLOCKED_TITLE);
  });

  it('is no longer shown as pending when the store declines it', async () => {
    const billing = await startPendingPurchase();
    billing.entitlementResult = { kind: 'not_owned' };

    await dispatchEvent(() => billing.emitChange());

    expectNoText('Your purchase is pending');
  });
});

describe('a verified entitlement', () => {
  it.each([
    ['Unlocked', 'unavailable'],
    ['Locked', 'not_owned'],
  ] as const)('reads %s after a launch with the store result "%s"', async (expectedBadge, kind) => {
    const app = await renderApp({ device: createEntitledDevice() });
    app.device.billing.entitlementResult = { kind };

    await app.restartApp({ days: 3 });
    await openTab('Settings');

    expectText(expectedBadge);
  });
});
