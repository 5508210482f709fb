export type PaywallReason =
  'estimates' | 'resumes' | 'templates' | 'comparison' | 'aiDrafts' | 'ads' | 'upgrade';

export interface SettingsParams {
  ProfileEdit: undefined;
  Subscription: undefined;
  SubscriptionTerms: undefined;
  Privacy: undefined;
  Paywall: { reason: PaywallReason };
}
