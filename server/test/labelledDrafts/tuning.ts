import { firstTuningGroups } from './tuningFirst.ts';
import { secondTuningGroups } from './tuningSecond.ts';

export const tuningGroups = [...firstTuningGroups, ...secondTuningGroups];
