import { useRef } from 'react';
import type { Level } from '../../api/generated';
import type { JobForm } from './useJobForm';

/**
 * Returns a function to call with the title's level after each edit. It selects that level once,
 * so a later choice by the user stays, and undoes the selection when the seniority word goes
 * ("Lead" on the way to "Lead Generation").
 */
export function useLevelPreselection(form: JobForm): (titleLevel: Level | null) => void {
  const preselection = useRef<{ titleLevel: Level; userLevel: Level } | null>(null);

  return titleLevel => {
    const previous = preselection.current;
    if (titleLevel === (previous?.titleLevel ?? null)) return;
    const formLevel = form.getValues('level');
    const userLevel = formLevel === previous?.titleLevel ? previous.userLevel : formLevel;
    preselection.current = titleLevel && { titleLevel, userLevel };
    form.setValue('level', titleLevel ?? userLevel);
  };
}
