import type { TitlesFile } from '../../src/dataset/files/titles.ts';

export type Lexicon = Pick<TitlesFile, 'genericWords' | 'roles' | 'synonyms' | 'vocabulary'>;

export interface TitlePhrase {
  head: string;
  modifiers: string[];
}

interface TitleParser {
  tokenizeTitle: (title: string) => string[][];
  splitTitle: (lexicon: Lexicon, title: string) => string[][];
  parseTitle: (lexicon: Lexicon, title: string) => { phrases: [TitlePhrase, ...TitlePhrase[]] };
  getTitleKey: (phrase: TitlePhrase) => string;
}

// Index keys must come from the parser that the app runs. It is imported by URL because the
// server's compiler settings (rootDir, NodeNext) reject a static import of an app file.
const PARSER_URL = new URL('../../../src/domain/title/parseTitle.ts', import.meta.url);

export const { tokenizeTitle, splitTitle, parseTitle, getTitleKey } = (await import(
  PARSER_URL.href
)) as TitleParser;
