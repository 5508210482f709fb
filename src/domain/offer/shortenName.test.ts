import { shortenName } from './shortenName';

it('keeps a name that fits', () => {
  expect(shortenName('Lakeshore Health', 16)).toBe('Lakeshore Health');
});

it('keeps both ends of a long name', () => {
  expect(shortenName('Lakeshore Health Partners (copy)', 18)).toBe('Lakeshore… (copy)');
});
