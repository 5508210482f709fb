import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { showToast } from '../../components/ToastHost';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { RootScreenProps } from '../../navigation/types';
import { saveEstimate } from '../../redux/estimates';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/records/selectors';
import { MethodCard } from './components/MethodCard';
import { NextStepsCard } from './components/NextStepsCard';
import { ResultCard } from './components/ResultCard';
import { SalaryByCityCard } from './components/SalaryByCityCard';
import { SalaryByLevelCard } from './components/SalaryByLevelCard';

export function EstimateResultScreen({
  navigation,
  route,
}: RootScreenProps<'EstimateResult'>): ReactNode {
  const { estimateId, estimate } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(
    state => selectRecord(state, 'estimate', estimateId) !== undefined,
  );
  const deleteEstimate = useDeleteWithUndo('estimate', t('estimate.list.deleted'));
  const returnToTabs = (): void => navigation.popTo('Tabs');

  /** Returns whether the estimate is saved. */
  function saveOrOpenPaywall(): boolean {
    const wasAccepted = dispatch(saveEstimate(estimateId, estimate));
    if (wasAccepted) showToast(t('estimate.result.saved'));
    else navigation.navigate('Paywall', { reason: 'estimates' });
    return wasAccepted;
  }

  function saveAndOpen(routeName: 'ScriptForm' | 'Guidance'): void {
    if (isSaved || saveOrOpenPaywall()) navigation.navigate(routeName, { estimateId });
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={t('common.delete')}
      onPress={() => {
        deleteEstimate(estimateId);
        returnToTabs();
      }}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('estimate.result.title')}
          action={isSaved && deleteButton}
          onBack={isSaved ? returnToTabs : undefined}
        />
      }
      footer={
        isSaved ? (
          <Button
            variant="secondary"
            icon="check"
            label={t('common.done')}
            onPress={returnToTabs}
          />
        ) : (
          <Button
            icon="bookmark-outline"
            label={t('estimate.result.save')}
            onPress={saveOrOpenPaywall}
          />
        )
      }
    >
      <ResultCard estimate={estimate} />
      <NextStepsCard isSaved={isSaved} onOpen={saveAndOpen} />
      <MethodCard estimate={estimate} />
      <SalaryByLevelCard estimate={estimate} />
      <SalaryByCityCard estimate={estimate} />
    </Screen>
  );
}
