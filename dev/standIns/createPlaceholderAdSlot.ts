import type { AdSlot } from '../../src/services/adSlot';
import type { GetBehavior } from '../behaviors';

/** An ad source that can personalize. Its ad states which kind was requested. */
export function createPlaceholderAdSlot(getBehavior: GetBehavior): AdSlot {
  return {
    canPersonalize: true,
    loadAd({ isPersonalized }) {
      if (getBehavior('ads') === 'no-fill') return Promise.resolve(null);
      return Promise.resolve({
        headline: 'Test ad',
        text: isPersonalized ? 'Personalized' : 'Not personalized',
        url: 'https://example.com',
      });
    },
  };
}
