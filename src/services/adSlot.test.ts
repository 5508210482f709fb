import { loadAdWithConsent, releaseAdSlot } from './adSlot';

it.each([
  ['allowed', () => Promise.resolve(true), true],
  ['refused', () => Promise.resolve(false), false],
  ['unavailable', () => Promise.reject(new Error('No permission handler')), false],
])(
  'passes only the consent to the slot when tracking is %s',
  async (_result, requestTrackingPermission, isPersonalized) => {
    const adSlot = { canPersonalize: true, loadAd: jest.fn() };
    await loadAdWithConsent({ adSlot, requestTrackingPermission });
    expect(adSlot.loadAd.mock.calls).toEqual([[{ isPersonalized }]]);
  },
);

it('shows no tracking prompt for the release slot', async () => {
  const requestTrackingPermission = jest.fn();
  await loadAdWithConsent({ adSlot: releaseAdSlot, requestTrackingPermission });
  expect(requestTrackingPermission).not.toHaveBeenCalled();
});
