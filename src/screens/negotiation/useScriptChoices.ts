import { useState } from 'react';
import type { NegotiationParams } from '../../navigation/params/negotiation';
import { selectEstimates } from '../../redux/estimates';
import { useAppSelector } from '../../redux/hooks';
import { selectOffers } from '../../redux/offers';
import { selectProfile } from '../../redux/profile';
import type { AppRecord } from '../../redux/records/recordTypes';

export interface ScriptChoices {
  estimates: AppRecord<'estimate'>[];
  offers: AppRecord<'offer'>[];
  /** The offers that can serve as the competing one. */
  otherOffers: AppRecord<'offer'>[];
  /** The city of the job under negotiation. */
  cityId: string;
  /** Undefined while that city has no estimate and the user has not chosen another city's. */
  estimate: AppRecord<'estimate'> | undefined;
  offer: AppRecord<'offer'> | undefined;
  competingOffer: AppRecord<'offer'> | undefined;
  chooseEstimate: (id: string) => void;
  chooseOffer: (id: string) => void;
  chooseCompetingOffer: (id: string) => void;
}

/** The records that a script draws on. Another city's estimate is used only when the user chooses it. */
export function useScriptChoices(params: NegotiationParams['ScriptForm']): ScriptChoices {
  const estimates = useAppSelector(selectEstimates);
  const offers = useAppSelector(selectOffers);
  const homeCityId = useAppSelector(selectProfile)?.cityId ?? '';
  const initialEstimate = estimates.find(({ id }) => id === params.estimateId);
  const [offerId, setOfferId] = useState(
    () =>
      params.offerId ??
      offers.find(({ data }) => !data.isCurrentJob && data.cityId === initialEstimate?.data.cityId)
        ?.id,
  );
  const [estimateId, setEstimateId] = useState<string>();
  const [competingOfferId, setCompetingOfferId] = useState<string>();

  const offer = offers.find(({ id }) => id === offerId);
  const otherOffers = offers.filter(({ id, data }) => id !== offerId && !data.isCurrentJob);
  const candidates = initialEstimate ? [initialEstimate, ...estimates] : estimates;
  const cityId = offer?.data.cityId ?? initialEstimate?.data.cityId ?? homeCityId;
  const defaultEstimate = candidates.find(({ data }) => data.cityId === cityId);
  return {
    estimates,
    offers,
    otherOffers,
    cityId,
    offer,
    estimate: estimates.find(({ id }) => id === estimateId) ?? defaultEstimate,
    competingOffer: otherOffers.find(({ id }) => id === competingOfferId),
    chooseEstimate: setEstimateId,
    chooseOffer: id => {
      if (id !== offerId) setEstimateId(undefined);
      setOfferId(id);
    },
    chooseCompetingOffer: setCompetingOfferId,
  };
}
