import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthParams } from './params/auth';
import type { EstimateParams } from './params/estimate';
import type { NegotiationParams } from './params/negotiation';
import type { OfferParams } from './params/offer';
import type { ResumeParams } from './params/resume';
import type { SettingsParams } from './params/settings';

export type TabParams = Record<'Home' | 'Estimates' | 'Resumes' | 'Offers' | 'Settings', undefined>;

interface AllParams
  extends AuthParams, EstimateParams, NegotiationParams, OfferParams, ResumeParams, SettingsParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

/** One stack holds the tabs and every detail screen, so a detail screen covers the tab bar and opens from any tab. */
export type RootParams = { [TName in keyof AllParams]: AllParams[TName] };

export type RootScreenProps<TName extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  TName
>;
export type RootNavigation = NativeStackNavigationProp<RootParams>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootParams {}
  }
}
