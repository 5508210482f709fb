import * as v from 'valibot';
import { OccupationCode } from '../../http/schemas.ts';

export const Occupation = v.object({ code: OccupationCode, title: v.string() });
export type Occupation = v.InferOutput<typeof Occupation>;

export const OccupationsFile = v.array(Occupation);
