import type { Level } from '../api/generated';
import { vLevel } from '../api/generated/valibot.gen';

/** Ordered from the lowest to the highest. */
export const LEVELS: readonly Level[] = vLevel.options;
