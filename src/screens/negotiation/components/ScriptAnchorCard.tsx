import { useState, type ReactNode } from 'react';
import type { Script } from '../../../api/generated';
import {
  changeAnchor,
  findAnchorMentions,
  type AnchorMention,
} from '../../../domain/negotiation/anchorMentions';
import { useMoney } from '../../../hooks/useMoney';
import { usePeriodMoney } from '../../../hooks/usePeriodMoney';
import { AnchorCard } from './AnchorCard';
import { MentionsSheet } from './MentionsSheet';

interface ScriptAnchorCardProps {
  script: Script;
  onChange: (script: Script) => void;
}

interface PendingEdit extends ReturnType<typeof findAnchorMentions> {
  /** The script that the mentions index. A sync can replace the saved one while the sheet is open. */
  script: Script;
  anchorAmount: string;
}

/** The anchor of a written script. An edit applies only after the user has resolved its ambiguous mentions. */
export function ScriptAnchorCard({ script, onChange }: ScriptAnchorCardProps): ReactNode {
  const { separators } = useMoney();
  const { formatInput } = usePeriodMoney(script);
  const [pendingEdit, setPendingEdit] = useState<PendingEdit | null>(null);

  function applyEdit(edit: PendingEdit, confirmedMentions: AnchorMention[]): void {
    const { anchorAmount, certain } = edit;
    const newAnchor = { anchorAmount, numberText: formatInput(anchorAmount) };
    onChange(changeAnchor(edit.script, newAnchor, [...certain, ...confirmedMentions]));
  }

  function startEdit(anchorAmount: string): void {
    const edit = { script, anchorAmount, ...findAnchorMentions(script, separators) };
    if (edit.ambiguous.length > 0) setPendingEdit(edit);
    else applyEdit(edit, []);
  }

  return (
    <>
      <AnchorCard basis={script} amount={script.anchorAmount} onChange={startEdit} />
      {pendingEdit && (
        <MentionsSheet
          script={pendingEdit.script}
          newAnchorAmount={pendingEdit.anchorAmount}
          mentions={pendingEdit.ambiguous}
          onConfirm={mentions => applyEdit(pendingEdit, mentions)}
          onHidden={() => setPendingEdit(null)}
        />
      )}
    </>
  );
}
