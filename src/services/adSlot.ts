export interface Ad {
  headline: string;
  text: string;
  url: string;
}

/** The request holds one flag, so that no pay or resume data can reach an ad source. */
export interface AdSlot {
  /** When true, the app asks for the tracking permission before it loads an ad. */
  canPersonalize: boolean;
  /** Resolves with null when there is no ad; the app then shows its own Pro banner. */
  loadAd(request: { isPersonalized: boolean }): Promise<Ad | null>;
}

/** The release build has no ad source. */
export const releaseAdSlot: AdSlot = {
  canPersonalize: false,
  loadAd: () => Promise.resolve(null),
};

export interface AdServices {
  adSlot: AdSlot;
  /** Resolves with whether tracking is allowed. The system prompts only until the user answers. */
  requestTrackingPermission: () => Promise<boolean>;
}

/** A refused or failed permission request gives a non-personalized ad. */
export async function loadAdWithConsent({
  adSlot,
  requestTrackingPermission,
}: AdServices): Promise<Ad | null> {
  const isPersonalized =
    adSlot.canPersonalize && (await requestTrackingPermission().catch(() => false));
  return adSlot.loadAd({ isPersonalized });
}
