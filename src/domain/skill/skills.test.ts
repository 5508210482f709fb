import { buildFixtureDataset } from '../../../test/factories';
import { bundledDataset } from '../../services/bundledDataset';
import { resolveSkillName, searchSkills, suggestSkills } from './skills';
import { getTermKey } from './terms';

describe('resolveSkillName', () => {
  it.each([
    ['Golang', 'Go'],
    ['k8s', 'Kubernetes'],
    [' postgres ', 'PostgreSQL'],
    ['node js', 'Node.js'],
    ['GA4', 'Google Analytics'],
    ['search engine optimisation', 'SEO'],
    ['c', 'C'],
    ['c++', 'C++'],
    ['c#', 'C#'],
  ])('resolves %j to %j', (typedName, expected) => {
    expect(resolveSkillName(bundledDataset, typedName)).toBe(expected);
  });

  it.each(['Beekeeping', 'constructor', 'machine', '会计'])('keeps the unknown name %j', name => {
    expect(resolveSkillName(bundledDataset, name)).toBe(name);
  });

  it('computes the same term keys as the pipeline', () => {
    const { names, lexicon } = bundledDataset.skills;
    expect(names.map(name => names[lexicon.skillIndexByTerm[getTermKey(name)]])).toEqual(names);
  });
});

describe('searchSkills', () => {
  it.each([
    ['ex', 'Excel'],
    ['js', 'JavaScript'],
    ['java', 'Java'],
    ['c', 'C'],
    ['amazon web', 'AWS'],
    ['ICU', 'Critical care'],
    ['Pythön', 'Python'],
  ])('ranks the best match of %j first', (query, expected) => {
    expect(searchSkills(bundledDataset, query)[0]).toBe(expected);
  });

  it('matches a later word of a name', () => {
    expect(searchSkills(bundledDataset, 'reconcil')).toContain('Account reconciliation');
  });

  it('finds nothing for punctuation', () => {
    expect(searchSkills(bundledDataset, '(*')).toEqual([]);
  });

  it('searches the names of a dataset without a lexicon', () => {
    expect(searchSkills(buildFixtureDataset(), 'dia')).toEqual(['Dialysis']);
  });
});

describe('suggestSkills', () => {
  it('offers a nurse clinical skills and no developer tools', () => {
    const suggestions = suggestSkills(bundledDataset, '29-1141');
    expect(suggestions).toEqual(expect.arrayContaining(['Patient assessment', 'BLS', 'Epic']));
    expect(suggestions).not.toContain('Spark');
  });

  it('offers at least three skills for every occupation that has wages', () => {
    const codes = bundledDataset.wages.occupationCodes;
    expect(codes.filter(code => suggestSkills(bundledDataset, code).length < 3)).toEqual([]);
  });

  it('offers nothing before a title is matched', () => {
    expect(suggestSkills(bundledDataset, null)).toEqual([]);
  });
});
