import type { TitlesFile } from '../../src/dataset/files/titles.ts';
import { importAppModule } from '../importAppModule.ts';

export type Lexicon = Pick<TitlesFile, 'genericWords' | 'roles' | 'synonyms' | 'vocabulary'>;

interface TitlePhrase {
  head: string;
  modifiers: string[];
}

interface SplitTitleModule {
  tokenizeTitle: (title: string) => string[][];
  splitTitle: (lexicon: Lexicon, title: string) => string[][];
}

interface ParseTitleModule {
  parseTitle: (lexicon: Lexicon, title: string) => { phrases: [TitlePhrase, ...TitlePhrase[]] };
  getTitleKey: (phrase: TitlePhrase) => string;
}

export const { tokenizeTitle, splitTitle } = (await importAppModule(
  'domain/title/splitTitle.ts',
)) as SplitTitleModule;
export const { parseTitle, getTitleKey } = (await importAppModule(
  'domain/title/parseTitle.ts',
)) as ParseTitleModule;
