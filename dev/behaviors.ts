/** The behaviours that each stand-in can be set to; the first is its default. */
export const BEHAVIOR_OPTIONS = {
  network: ['online', 'offline'],
  storage: ['working', 'unreadable', 'full'],
  billing: ['succeed', 'cancel', 'fail', 'offline', 'no-plans'],
  ads: ['placeholder', 'no-fill'],
  tracking: ['allow', 'refuse'],
  pdfExport: ['succeed', 'slow', 'fail'],
} as const;

export type StandInName = keyof typeof BEHAVIOR_OPTIONS;
export type Behavior<TName extends StandInName> = (typeof BEHAVIOR_OPTIONS)[TName][number];
export type GetBehavior = <TName extends StandInName>(name: TName) => Behavior<TName>;

export const getDefaultBehavior: GetBehavior = name => BEHAVIOR_OPTIONS[name][0];
