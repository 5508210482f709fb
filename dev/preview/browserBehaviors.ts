import {
  getDefaultBehavior,
  type Behavior,
  type GetBehavior,
  type StandInName,
} from '../behaviors';

/** The control panel and the app's frame share the behaviours through localStorage. */
export const getBrowserBehavior: GetBehavior = name =>
  (localStorage.getItem(`behavior:${name}`) as Behavior<typeof name> | null) ??
  getDefaultBehavior(name);

export function setBrowserBehavior(name: StandInName, behavior: string): void {
  localStorage.setItem(`behavior:${name}`, behavior);
}
