export type PaywallReason =
  'estimates' | 'resumes' | 'templates' | 'comparison' | 'aiDrafts' | 'ads' | 'upgrade';

export interface SettingsParams {
  ProfileEdit: undefined;
  Paywall: { reason: PaywallReason };
}
