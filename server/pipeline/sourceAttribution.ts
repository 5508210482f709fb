import type { Attribution } from '../src/dataset/files/attributions.ts';

export type SourceAttribution = Omit<Attribution, 'topic'>;
