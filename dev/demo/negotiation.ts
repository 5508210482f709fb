import type { Estimate, Guidance, Script } from '../../src/api/generated';
import { roundMarketAmount } from '../../src/domain/estimate/marketAmount';
import { createOutlook } from '../../src/domain/guidance/createOutlook';
import { getCurrency } from '../../src/domain/money/currency';
import { formatAmount } from '../../src/domain/money/formatAmount';
import { computeAnchor } from '../../src/domain/negotiation/anchor';
import { createBasis } from '../../src/domain/negotiation/createBasis';
import { i18n } from '../../src/i18n';
import { bundledDataset } from '../../src/services/bundledDataset';
import type { SeedRecord } from '../devServerClient';

const SEPARATORS = { decimalSeparator: '.', groupingSeparator: ',' };

function buildRaiseScript(estimateId: string, estimate: Estimate): Script {
  const basis = createBasis(bundledDataset, estimate, null);
  if (!basis) throw new Error(`Demo estimate ${estimateId} has no exchange rate`);
  const currency = getCurrency(bundledDataset, basis.currency);
  const anchorAmount = computeAnchor(basis);
  const anchorText = formatAmount(anchorAmount, currency, SEPARATORS);
  const medianText = formatAmount(roundMarketAmount(basis.market.p50), currency, SEPARATORS);
  return {
    ...basis,
    estimateId,
    offerId: null,
    anchorAmount,
    anchorText,
    sections: {
      opener: 'Thanks for making time. I’d like to talk about how my pay reflects my work.',
      anchor: `I’m asking for a base of ${anchorText}.`,
      justification: `The median for my role in ${basis.cityName} is ${medianText}, and I’ve taken on more than the role asks.`,
      pushback: 'If that isn’t possible now, could we agree on a first step and a review date?',
      close: 'I’ll send a short summary today. When could we follow up?',
    },
    createdAt: estimate.createdAt,
  };
}

function buildPlan(estimate: Estimate): Guidance {
  const outlook = createOutlook(bundledDataset, estimate, (level, title) =>
    i18n.t(`guidance.nextTitle.${level}`, { title }),
  );
  if (!outlook) throw new Error(`Demo estimate of ${estimate.title} has no next tier`);
  const steps = [
    { text: 'Agree on promotion criteria with your manager.', isDone: true },
    { text: 'Own one project end to end, with a result that you report on.', isDone: false },
    { text: 'Mentor a newer colleague for a quarter.', isDone: false },
    { text: 'Bring your results and the market figures to your next review.', isDone: false },
  ];
  return { ...outlook, steps, createdAt: estimate.createdAt };
}

/** A script and a plan for the first estimate in `records`. */
export function buildNegotiationRecords(records: SeedRecord[]): SeedRecord[] {
  const estimate = records.find(record => record.type === 'estimate');
  if (!estimate) throw new Error('records has no estimate');
  return [
    { type: 'script', id: 'demo-script-1', data: buildRaiseScript(estimate.id, estimate.data) },
    { type: 'guidance', id: estimate.id, data: buildPlan(estimate.data) },
  ];
}
