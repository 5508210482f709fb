import * as v from 'valibot';
import { Amount, CityId, CurrencyCode, PositiveAmount, Timestamp } from '../../http/schemas.ts';

export const Offer = v.object({
  company: v.pipe(v.string(), v.minLength(1), v.maxLength(80)),
  cityId: CityId,
  currency: CurrencyCode,
  base: PositiveAmount,
  bonusType: v.picklist(['percent', 'fixed']),
  bonusValue: Amount,
  equityAnnual: Amount,
  createdAt: Timestamp,
});

export const namedOfferSchemas = { Offer };
