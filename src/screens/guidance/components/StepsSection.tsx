import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Guidance } from '../../../api/generated';
import { AiPill } from '../../../components/ai/AiPill';
import { DraftSkeleton } from '../../../components/ai/DraftSkeleton';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme';

interface StepListProps {
  plan: Guidance;
  onChange: (plan: Guidance) => void;
}

function StepList({ plan, onChange }: StepListProps): ReactNode {
  function toggleStep(stepIndex: number): void {
    const steps = plan.steps.map((step, index) =>
      index === stepIndex ? { ...step, isDone: !step.isDone } : step,
    );
    onChange({ ...plan, steps });
  }

  return (
    <Card isList>
      {plan.steps.map(({ text, isDone }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <CheckboxRow label={text} isChecked={isDone} onToggle={() => toggleStep(index)} />
        </Fragment>
      ))}
    </Card>
  );
}

interface StepsSectionProps extends Pick<StepListProps, 'onChange'> {
  plan: Guidance | undefined;
  isDrafting: boolean;
}

export function StepsSection({ plan, isDrafting, onChange }: StepsSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          {t('guidance.steps.title')}
        </AppText>
        {plan && <AiPill label={t('ai.draft')} />}
      </View>
      {plan && <StepList plan={plan} onChange={onChange} />}
      {!plan && isDrafting && <DraftSkeleton rowCount={3} />}
      {!plan && !isDrafting && (
        <Card isList>
          <ListRow
            icon="creation"
            tone="ai"
            title={t('guidance.steps.emptyTitle')}
            subtitle={t('guidance.steps.emptyText')}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
});
