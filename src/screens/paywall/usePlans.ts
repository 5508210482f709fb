import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { PlanOffer } from '../../domain/entitlement/plans';
import { useAppSelector } from '../../redux/hooks';

export type PlansResult =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; offers: PlanOffer[] };

/** Loads the store's plans, and again when the connection changes. */
export function usePlans(): { plans: PlansResult; reloadPlans: () => void } {
  const { billing } = useServices();
  const isOnline = useAppSelector(state => state.status.isOnline);
  const [plans, setPlans] = useState<PlansResult>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getPlans().then(
      offers => isCurrent && setPlans({ status: 'loaded', offers }),
      () => isCurrent && setPlans({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, attemptCount]);

  function reloadPlans(): void {
    setPlans({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { plans, reloadPlans };
}
