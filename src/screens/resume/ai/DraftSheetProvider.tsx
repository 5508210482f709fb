import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { BulletDraftSheet, type BulletAddress } from './BulletDraftSheet';
import { SummaryDraftSheet } from './SummaryDraftSheet';

type DraftTarget = 'summary' | BulletAddress;
type OpenDraftSheet = (target: DraftTarget) => void;

const DraftSheetContext = createContext<OpenDraftSheet | null>(null);

export function useOpenDraftSheet(): OpenDraftSheet {
  const openSheet = useContext(DraftSheetContext);
  if (!openSheet) throw new Error('useOpenDraftSheet requires a DraftSheetProvider');
  return openSheet;
}

/** One sheet serves every field of a screen, and is mounted only while it is open. */
export function DraftSheetProvider({ children }: PropsWithChildren): ReactNode {
  const [target, setTarget] = useState<DraftTarget | null>(null);
  const openSheet = useCallback((newTarget: DraftTarget) => {
    Keyboard.dismiss();
    setTarget(newTarget);
  }, []);
  const clearTarget = (): void => setTarget(null);
  return (
    <DraftSheetContext value={openSheet}>
      {children}
      {target === 'summary' ? (
        <SummaryDraftSheet onDismissed={clearTarget} />
      ) : (
        target && <BulletDraftSheet target={target} onDismissed={clearTarget} />
      )}
    </DraftSheetContext>
  );
}
