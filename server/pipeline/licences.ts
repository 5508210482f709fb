import type { Attribution } from '../src/dataset/files/attributions.ts';

export type SourceAttribution = Omit<Attribution, 'topic'>;

type LicenceTerms = Pick<Attribution, 'licence' | 'notice'>;

export const PUBLIC_DOMAIN = 'Public domain';
const CC_BY = 'CC BY 4.0';
const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** https://www.onetcenter.org/license_db.html prescribes this notice. */
export const ONET_TERMS: LicenceTerms = {
  licence: CC_BY,
  notice: `This product includes information from the O*NET 31.0 Database by the U.S. Department of Labor, Employment and Training Administration (USDOL/ETA). Used under the CC BY 4.0 license. O*NET® is a trademark of USDOL/ETA. Worthdial has modified all or some of this information. USDOL/ETA has not approved, endorsed, or tested these modifications. The license is at ${CC_BY_URL}.`,
};
export const ONET_PUBLISHER = 'US Department of Labor, Employment and Training Administration';

export function createCcByTerms(source: string): LicenceTerms {
  return {
    licence: CC_BY,
    notice: `Source: ${source}. Adapted by Worthdial under CC BY 4.0, ${CC_BY_URL}. The publisher does not endorse the result.`,
  };
}

/** The ODbL requires that `derivedData` is offered under the same licence. */
export function createStackOverflowTerms(derivedData: string): LicenceTerms {
  return {
    licence: 'ODbL 1.0',
    notice: `Contains information from the Stack Overflow Developer Survey 2025, which is made available here under the Open Database License (ODbL), https://opendatacommons.org/licenses/odbl/1-0/. The ${derivedData} derived from it are offered under the same license.`,
  };
}
