import { expect, test } from 'vitest';
import { writeTemporaryFiles } from '../../test/writeTemporaryFiles.ts';
import { loadDataset } from './loadDataset.ts';

test('names the file and field of an invalid value', async () => {
  const directory = writeTemporaryFiles({
    'attributions.json': '[]',
    'cities.json': '[{"id":"Not An Id"}]',
  });
  await expect(loadDataset(directory)).rejects.toThrow('cities.json, field 0.id:');
});
