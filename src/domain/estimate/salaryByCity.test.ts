import { buildEstimate, buildFixtureDataset } from '../../../test/factories';
import { fixtureCities } from '../../../test/fixtureLocations';
import { listMediansByCity } from './salaryByCity';

function listMedians(peoriaParity) {
  const [chicago, peoria] = fixtureCities;
  const priceParity = peoriaParity && { ...peoria.priceParity, value: peoriaParity };
  return listMediansByCity(
    buildFixtureDataset({ cities: [chicago, { ...peoria, priceParity }] }),
    buildEstimate(),
  );
}

it('expresses another city’s median at home prices', () => {
  const [peoria] = listMedians('0.75');
  expect([peoria.median, peoria.homeEquivalent.toFixed(), peoria.differencePercent]).toEqual([
    '90000',
    '120000',
    20,
  ]);
});

it('omits a city without a price parity', () => {
  expect(listMedians(null)).toEqual([]);
});
