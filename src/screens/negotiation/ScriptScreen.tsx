import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftRecordScreen } from '../../components/ai/DraftRecordScreen';
import { Button } from '../../components/Button';
import { buttonRowStyles } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { formatScript } from '../../domain/negotiation/scriptText';
import { useDraftRecord } from '../../hooks/useDraftRecord';
import type { RootScreenProps } from '../../navigation/types';
import { BasisCard } from './components/BasisCard';
import { ScriptAnchorCard } from './components/ScriptAnchorCard';
import { SectionsCard } from './components/SectionsCard';

export function ScriptScreen({ navigation, route }: RootScreenProps<'Script'>): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const record = useDraftRecord('script', route.params.scriptId, route.params.draft);
  const { data: script, isDraft, setData } = record;

  if (!script) {
    return (
      <DraftRecordScreen record={record}>
        <EmptyState
          icon="message-off-outline"
          title={t('negotiation.missing.title')}
          text={t('negotiation.missing.text')}
          action={{
            label: t('negotiation.missing.action'),
            onPress: () => navigation.replace('ScriptForm', {}),
          }}
        />
      </DraftRecordScreen>
    );
  }

  function copyText(text: string): void {
    clipboard.copyText(text);
    showToast(t('negotiation.copied'));
  }

  return (
    <DraftRecordScreen
      record={record}
      secondaryButton={
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('negotiation.copyAll')}
          onPress={() => copyText(formatScript(script, name => t(`negotiation.sections.${name}`)))}
          style={buttonRowStyles.button}
        />
      }
    >
      <ScriptAnchorCard script={script} onChange={setData} />
      <SectionsCard script={script} isDraft={isDraft} onChange={setData} onCopy={copyText} />
      <BasisCard basis={script} />
    </DraftRecordScreen>
  );
}
