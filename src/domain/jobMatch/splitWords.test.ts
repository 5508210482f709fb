import fc from 'fast-check';
import { WORD_PATTERN } from '../skill/terms';
import { splitWords } from './splitWords';

const fragment = fc.constantFrom(...'aé7 \t.,-/’&+#я🙂', 'net', 'sql');

it('gives the matches of WORD_PATTERN for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fragment }), text => {
      expect(splitWords(text)).toEqual(text.match(WORD_PATTERN) ?? []);
    }),
  );
});
