import { getSubscription, type Subscription } from '../../domain/entitlement/tier';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../redux/hooks';

export function useSubscription(): Subscription {
  const lastKnown = useAppSelector(state => state.entitlement.lastKnown);
  return getSubscription(lastKnown, useCurrentTime());
}
