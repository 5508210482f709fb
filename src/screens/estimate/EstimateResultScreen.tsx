import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectRecord } from '../../redux/records/selectors';
import { MethodCard } from './components/MethodCard';
import { NextStepsCard } from './components/NextStepsCard';
import { ResultCard } from './components/ResultCard';
import { SalaryByCityCard } from './components/SalaryByCityCard';
import { SalaryByLevelCard } from './components/SalaryByLevelCard';
import { useSaveEstimate } from './useSaveEstimate';

export function EstimateResultScreen({
  navigation,
  route,
}: RootScreenProps<'EstimateResult'>): ReactNode {
  const { estimateId, estimate } = route.params;
  const { t } = useTranslation();
  const saveEstimate = useSaveEstimate();
  const isSaved = useAppSelector(
    state => selectRecord(state, 'estimate', estimateId) !== undefined,
  );

  /** Removes the form from the stack, so that going back returns to the screen that opened it. */
  function saveAndRemoveForm(): boolean {
    if (!saveEstimate(estimateId, estimate)) return false;
    navigation.dispatch(state => {
      const routes = state.routes.filter(({ name }) => name !== 'EstimateForm');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    return true;
  }

  function saveAndOpen(routeName: 'ScriptForm' | 'Guidance'): void {
    if (isSaved || saveAndRemoveForm()) navigation.navigate(routeName, { estimateId });
  }

  const deleteButton = isSaved && (
    <DeleteRecordButton type="estimate" id={estimateId} message={t('estimate.list.deleted')} />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('estimate.result.title')} action={deleteButton} />}
      footer={
        isSaved ? (
          <Button
            variant="secondary"
            icon="check"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <Button
            icon="bookmark-outline"
            label={t('estimate.result.save')}
            onPress={saveAndRemoveForm}
          />
        )
      }
    >
      <ResultCard
        estimate={estimate}
        isSaved={isSaved}
        onOpenForm={() =>
          isSaved ? navigation.replace('EstimateForm') : navigation.popTo('EstimateForm')
        }
      />
      <NextStepsCard isSaved={isSaved} onOpen={saveAndOpen} />
      <MethodCard estimate={estimate} />
      <SalaryByLevelCard estimate={estimate} />
      <SalaryByCityCard estimate={estimate} />
    </Screen>
  );
}
