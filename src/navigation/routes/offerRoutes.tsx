import { CostOfLivingScreen } from '../../screens/offer/CostOfLivingScreen';
import { OfferComparisonScreen } from '../../screens/offer/OfferComparisonScreen';
import { OfferFormScreen } from '../../screens/offer/OfferFormScreen';
import { RootStack, slideUpOptions } from '../RootStack';

export const offerRoutes = (
  <>
    <RootStack.Screen name="OfferForm" component={OfferFormScreen} options={slideUpOptions} />
    <RootStack.Screen name="OfferComparison" component={OfferComparisonScreen} />
    <RootStack.Screen name="CostOfLiving" component={CostOfLivingScreen} />
  </>
);
