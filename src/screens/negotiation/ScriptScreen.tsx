import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow, buttonRowStyles } from '../../components/ButtonRow';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DiscardPrompt } from '../../components/modal/DiscardPrompt';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { changeAnchor, formatScript } from '../../domain/negotiation/scriptText';
import { useDraftRecord } from '../../hooks/useDraftRecord';
import { useMoney } from '../../hooks/useMoney';
import type { RootScreenProps } from '../../navigation/types';
import { AnchorCard } from './components/AnchorCard';
import { BasisCard } from './components/BasisCard';
import { SectionsCard } from './components/SectionsCard';

export function ScriptScreen({ route }: RootScreenProps<'Script'>): ReactNode {
  const { scriptId, draft } = route.params;
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const money = useMoney();
  const { data: script, isDraft, setData, saveDraft } = useDraftRecord('script', scriptId, draft);

  if (!script) {
    return (
      <Screen header={<ScreenHeader title={t('negotiation.title')} />}>
        <EmptyState
          icon="message-off-outline"
          title={t('negotiation.missing.title')}
          text={t('negotiation.missing.text')}
        />
      </Screen>
    );
  }

  function copyText(text: string): void {
    clipboard.copyText(text);
    showToast(t('negotiation.copied'));
  }

  function saveScript(): void {
    saveDraft();
    showToast(t('negotiation.saved'));
  }

  const deleteButton = (
    <DeleteRecordButton type="script" id={scriptId} message={t('negotiation.deleted')} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('negotiation.title')} action={!isDraft && deleteButton} />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="content-copy"
            label={t('negotiation.copyAll')}
            onPress={() =>
              copyText(formatScript(script, name => t(`negotiation.sections.${name}`)))
            }
            style={buttonRowStyles.button}
          />
          {isDraft && (
            <Button
              label={t('negotiation.save')}
              onPress={saveScript}
              style={buttonRowStyles.button}
            />
          )}
        </ButtonRow>
      }
    >
      <AnchorCard
        basis={script}
        amount={script.anchorAmount}
        onChange={amount =>
          setData(changeAnchor(script, amount, money.formatAmount(amount, script.currency)))
        }
      />
      <SectionsCard script={script} isDraft={isDraft} onChange={setData} onCopy={copyText} />
      <BasisCard basis={script} />
      <DiscardPrompt isDirty={isDraft} />
    </Screen>
  );
}
