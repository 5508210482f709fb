import * as v from 'valibot';
import skills from '../src/assets/dataset/skills.json';
import { findPostingSkills } from '../src/domain/jobMatch/matchJob';
import { readCsvRows } from './readCsvRows';
import { runCommand } from './runCommand';

const LabelledPosting = v.object({
  profession: v.string(),
  text: v.string(),
  skills: v.pipe(
    v.string(),
    v.transform(cell => cell.split(';')),
  ),
});

function formatShare(part: number, total: number): string {
  return `${Math.round((100 * part) / total)}% (${part}/${total})`;
}

function measurePostings(postings: v.InferOutput<typeof LabelledPosting>[]): object {
  const foundLists = postings.map(posting =>
    findPostingSkills(skills, posting.text).filter(skill => !skill.isGeneral),
  );
  const correctCount = postings.flatMap((posting, index) =>
    posting.skills.filter(name => foundLists[index]?.some(skill => skill.name === name)),
  ).length;
  const labels = postings.flatMap(posting => posting.skills);
  const knownLabels = labels.filter(name => skills.names.includes(name));
  return {
    postings: postings.length,
    precision: formatShare(correctCount, foundLists.flat().length),
    recall: formatShare(correctCount, labels.length),
    'recall within the vocabulary': formatShare(correctCount, knownLabels.length),
  };
}

await runCommand(() => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('Usage: npm run measure:job-match -- FILE.csv');
  const postings = readCsvRows(path, LabelledPosting);
  const professions = [...new Set(postings.map(posting => posting.profession))].sort();
  console.table({
    ...Object.fromEntries(
      professions.map(profession => [
        profession,
        measurePostings(postings.filter(posting => posting.profession === profession)),
      ]),
    ),
    all: measurePostings(postings),
  });
});
