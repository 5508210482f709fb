import * as v from 'valibot';

/** The period in which the user types and reads pay. Stored amounts are always annual. Absent means `year`. */
export const OptionalPayPeriod = v.optional(v.picklist(['year', 'month', 'hour']));
