import { bundledDataset } from '../../services/bundledDataset';
import { findCity, resolveCity, searchCities, suggestCities } from './cities';
import { getNameKeys } from './locationIndex';
import { toSearchKey } from './toSearchKey';

const searchIds = (query: string) => searchCities(bundledDataset, query).map(({ city }) => city.id);

describe('searchCities', () => {
  test.each([
    ['NYC', 'usa-ny-new-york'],
    ['SF', 'usa-ca-san-francisco'],
    ['LA', 'usa-ca-los-angeles'],
    ['Bangalore', 'ind-bengaluru'],
    ['München', 'deu-munich'],
    ['muenchen', 'deu-munich'],
    ['sao paulo', 'bra-sao-paulo'],
    ['lodz', 'pol-lodz'],
    ['St Louis', 'usa-mo-st-louis'],
    ['Saint Louis, MO', 'usa-mo-st-louis'],
    ['Portland, ME', 'usa-me-portland'],
    ['portland mai', 'usa-me-portland'],
    ['Jackson MI', 'usa-mi-jackson'],
    ['london canada', 'can-london'],
    ['London, UK', 'gbr-london'],
    ['London, England', 'gbr-london'],
    ['chic', 'usa-il-chicago'],
    ['Illinois', 'usa-il'],
    ['Netherlands', 'nld'],
  ])('%s gives %s first', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  test('lists namesakes largest first', () => {
    expect(searchIds('Portland').slice(0, 2)).toEqual(['usa-or-portland', 'usa-me-portland']);
  });

  test('matches a later word of a name', () => {
    expect(searchIds('francisco')).toContain('usa-ca-san-francisco');
  });

  test('lists the cities of a country after the country', () => {
    expect(searchIds('Germany').slice(0, 2)).toEqual(['deu', 'deu-berlin']);
  });

  test('offers a city of the same metro for a smaller town', () => {
    expect(searchCities(bundledDataset, 'Bayonne')[0]).toMatchObject({
      isTown: true,
      city: { regionCode: 'NJ' },
    });
  });

  test.each(['zzzzqq', '東京', '(.*', '|'])('%s gives no results', query => {
    expect(searchIds(query)).toEqual([]);
  });

  test('the dataset holds the key that the app derives from each name', () => {
    const mismatches = bundledDataset.cities.filter(
      city => !getNameKeys(city).includes(`|${toSearchKey(city.name)}|`),
    );
    expect(mismatches).toEqual([]);
  });
});

describe('suggestCities', () => {
  test.each([
    ['America/Los_Angeles', 'usa-ny-new-york'],
    ['Asia/Calcutta', 'ind-mumbai'],
  ])('starts in the country of the time zone %s', (timeZone, expectedId) => {
    expect(suggestCities(bundledDataset, undefined, timeZone)[0]?.id).toBe(expectedId);
  });

  test('prefers the country of the selected city', () => {
    const munich = findCity(bundledDataset, 'deu-munich');
    expect(suggestCities(bundledDataset, munich, 'America/Chicago')[0]?.id).toBe('deu-berlin');
  });
});

describe('resolveCity', () => {
  test.each([
    ['Portland', 'ME', 'USA', 'usa-me-portland'],
    ['Portland', 'maine', 'usa', 'usa-me-portland'],
    ['Portland, ME', '', 'United States', 'usa-me-portland'],
    ['Portland', '', 'USA', 'usa-or-portland'],
    ['NYC', 'NY', 'USA', 'usa-ny-new-york'],
    ['Washington, D.C.', 'DC', 'USA', 'usa-dc-washington'],
    ['Greater Boston area', 'MA', 'USA', 'usa-ma-boston'],
    ['Covington', 'KY', 'USA', 'usa-oh-cincinnati'],
    ['Croydon', '', 'UK', 'gbr-london'],
    ['Montreal', '', 'CAN', 'can-montreal'],
    ['Chicago', 'KS', 'USA', 'usa-ks'],
    ['Smallville', 'KS', 'USA', 'usa-ks'],
    ['Smallville', '', 'DEU', 'deu'],
    ['', '', 'FRA', 'fra'],
    ['Chicago', 'IL', 'XXX', undefined],
  ])('%s | %s | %s gives %s', (city, region, country, expectedId) => {
    expect(resolveCity(bundledDataset, { city, region, country })?.id).toBe(expectedId);
  });
});
