import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { findItem, type ItemAddress } from '../../domain/resume/edits';
import type { RootScreenProps } from '../../navigation/types';
import { DeletedState, ResumeLayout } from './components/ResumeLayout';
import { ItemFields } from './editor/ItemFields';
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
  return isDeleted ? (
    <DeletedState title={t('resume.deleted.itemTitle')} />
  ) : (
    <ItemFields address={address} focusedField={focusedField} />
  );
}

export function ResumeItemScreen({ route }: RootScreenProps<'ResumeItem'>): ReactNode {
  const { t } = useTranslation();
  const { resumeId, focusedField, ...address } = route.params;
  return (
    <ResumeLayout
      resumeId={resumeId}
      title={t(`resume.sections.${address.kind}.item`)}
      headerAction={<RemoveButton address={address} />}
    >
      <ItemForm address={address} focusedField={focusedField} />
    </ResumeLayout>
  );
}
