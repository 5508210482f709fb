import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { findItem, type ItemAddress } from '../../domain/resume/edits';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { DeletedState, ResumeScreen } from './components/ResumeScreen';
import { BulletList } from './editor/BulletList';
import { ItemFields } from './editor/ItemFields';
import { SECTION_FORMS } from './editor/sectionForms';
import { useListEdits } from './hooks/useListEdits';
import { useResumeValue } from './hooks/useResume';

function RemoveButton({ address: { kind, itemId } }: { address: ItemAddress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { remove } = useListEdits(resume => resume[kind]);
  const name = t(`resume.sections.${kind}.item`);
  return (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={t('common.removeItem', { name })}
      onPress={() => {
        navigation.goBack();
        remove(itemId, t('resume.editor.removed', { name }));
      }}
    />
  );
}

function ItemForm({
  address,
  focusedField,
}: {
  address: ItemAddress;
  focusedField?: string;
}): ReactNode {
  const { t } = useTranslation();
  const isDeleted = useResumeValue(resume => findItem(resume, address) === undefined);
  if (isDeleted) return <DeletedState />;
  return (
    <>
      <ItemFields address={address} focusedField={focusedField} />
      {SECTION_FORMS[address.kind].hasBullets && (
        <Card style={styles.bullets}>
          <AppText role="heading" variant="subheading">
            {t('resume.bullets.title')}
          </AppText>
          <BulletList address={address} focusedId={focusedField} hasControls />
        </Card>
      )}
    </>
  );
}

export function ResumeItemScreen({ route }: RootScreenProps<'ResumeItem'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId, focusedField, ...address } = route.params;
  return (
    <ResumeScreen
      resumeId={resumeId}
      title={t(`resume.sections.${address.kind}.item`)}
      headerAction={<RemoveButton address={address} />}
    >
      <ItemForm address={address} focusedField={focusedField} />
    </ResumeScreen>
  );
}

const styles = StyleSheet.create({ bullets: { paddingBottom: spacing.xs } });
