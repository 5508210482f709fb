import { bundledDataset } from '../../services/bundledDataset';
import { applySkillPremiums } from './skillPremiums';

const row = {
  p25: '80000',
  p50: '100000',
  p75: '120000',
  p90: '150000',
  skillPremiums: { Go: 3, Kubernetes: 4 },
};

it('gives an alias the premium of its skill', () => {
  expect(applySkillPremiums(bundledDataset, row, ['Golang', 'k8s']).p50).toBe('107000');
});

it('counts a skill and its alias once', () => {
  expect(applySkillPremiums(bundledDataset, row, ['Golang', 'Go']).skills).toEqual([
    { name: 'Go', premiumPercent: 3 },
  ]);
});

it('marks a skill without a measured premium and adds nothing for it', () => {
  expect(applySkillPremiums(bundledDataset, row, ['Beekeeping'])).toMatchObject({
    skills: [{ name: 'Beekeeping', premiumPercent: null }],
    p50: '100000',
  });
});
