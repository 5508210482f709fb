import fc from 'fast-check';
import { findLines, findValue } from './lineTable';

const key = fc.stringMatching(/^[ab :]{0,4}$/);
const keys = fc.uniqueArray(key);
const createLines = tableKeys => tableKeys.map(name => `${name}\t<${name}>`).sort();
const createTable = tableKeys =>
  createLines(tableKeys)
    .map(line => `${line}\n`)
    .join('');

test('findValue finds exactly the keys of the table', () => {
  fc.assert(
    fc.property(keys, key, (tableKeys, query) => {
      const expectedValue = tableKeys.includes(query) ? `<${query}>` : undefined;
      expect(findValue(createTable(tableKeys), query)).toBe(expectedValue);
    }),
  );
});

test('findLines returns the lines whose key starts with the prefix', () => {
  fc.assert(
    fc.property(keys, key, (tableKeys, prefix) => {
      const expectedLines = createLines(tableKeys.filter(name => name.startsWith(prefix)));
      expect(findLines(createTable(tableKeys), prefix)).toEqual(expectedLines);
    }),
  );
});
