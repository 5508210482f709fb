import { shortenName } from './shortenName';

it('keeps a name that fits', () => {
  expect(shortenName('Lakeshore Health', 16)).toBe('Lakeshore Health');
});

it('keeps both ends of a long name', () => {
  expect(shortenName('Lakeshore Health Partners (copy)', 18)).toBe('Lakeshore… (copy)');
});

it('cuts between words', () => {
  expect(shortenName('Lakeshore Health Partners (copy)', 28)).toBe('Lakeshore Health… (copy)');
});

it('cuts inside a word that is too long to drop', () => {
  expect(shortenName('PricewaterhouseCoopers London', 18)).toBe('Pricewater… London');
});
