import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { SelectField } from '../../../components/form/SelectField';
import { BottomSheet } from '../../../components/modal/BottomSheet';
import { listAchievements, MAX_ACHIEVEMENT_COUNT } from '../../../domain/negotiation/scriptFacts';
import { useAppSelector } from '../../../redux/hooks';
import { selectResumes } from '../../../redux/resumes';

interface AchievementsFieldProps {
  achievements: string[];
  onChange: (achievements: string[]) => void;
}

/** Picks bullets from the user's resumes. Renders nothing when they have none. */
export function AchievementsField({ achievements, onChange }: AchievementsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = listAchievements(useAppSelector(selectResumes).map(resume => resume.data));
  if (options.length === 0) return null;
  const count = achievements.length;
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <SelectField
        label={t('negotiation.achievements.label')}
        isOptional
        icon="trophy-outline"
        valueText={count > 0 ? t('negotiation.achievements.count', { count }) : undefined}
        placeholder={t('negotiation.achievements.placeholder')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('negotiation.achievements.label')}
        isVisible={isOpen}
        onClose={closeSheet}
        toolbar={
          <AppText color="secondaryText">
            {t('negotiation.achievements.hint', { max: MAX_ACHIEVEMENT_COUNT })}
          </AppText>
        }
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <View>
          {options.map(text => {
            const isChecked = achievements.includes(text);
            return (
              <CheckboxRow
                key={text}
                label={text}
                isChecked={isChecked}
                isDisabled={!isChecked && count >= MAX_ACHIEVEMENT_COUNT}
                onToggle={() =>
                  onChange(
                    isChecked
                      ? achievements.filter(other => other !== text)
                      : [...achievements, text],
                  )
                }
              />
            );
          })}
        </View>
      </BottomSheet>
    </>
  );
}
