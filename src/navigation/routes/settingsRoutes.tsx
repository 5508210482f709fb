import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { ProfileEditScreen } from '../../screens/profile/ProfileEditScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SubscriptionScreen } from '../../screens/settings/SubscriptionScreen';
import { SubscriptionTermsScreen } from '../../screens/settings/SubscriptionTermsScreen';
import { RootStack, slideUpOptions } from '../RootStack';

export const settingsRoutes = (
  <>
    <RootStack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <RootStack.Screen name="Subscription" component={SubscriptionScreen} />
    <RootStack.Screen name="SubscriptionTerms" component={SubscriptionTermsScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={slideUpOptions} />
  </>
);
