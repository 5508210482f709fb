import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { ItemSectionKind } from '../../../domain/resume/sections';
import { useSectionItems } from '../hooks/useSectionItems';
import { ItemFields } from './ItemFields';
import { ItemRow } from './ItemRow';
import { ListElementCard } from './ListControls';
import { SECTION_FORMS, SECTION_ICONS } from './sectionForms';

export function ItemList({ kind }: { kind: ItemSectionKind }): ReactNode {
  const { t } = useTranslation();
  const { ids, addItem, move, remove } = useSectionItems(kind);
  const itemName = t(`resume.sections.${kind}.item`);
  const addButton = (
    <Button
      variant="secondary"
      icon="plus"
      label={t(`resume.sections.${kind}.add`)}
      onPress={addItem}
    />
  );
  if (ids.length === 0) {
    return (
      <EmptyState
        icon={SECTION_ICONS[kind]}
        title={t('resume.item.emptyTitle')}
        text={t(`resume.sections.${kind}.hint`)}
      >
        {addButton}
      </EmptyState>
    );
  }
  const { isInline } = SECTION_FORMS[kind];
  const Content = isInline ? ItemFields : ItemRow;
  return (
    <>
      {ids.map((itemId, index) => (
        <ListElementCard
          key={itemId}
          name={`${itemName} ${index + 1}`}
          isRow={!isInline}
          index={index}
          count={ids.length}
          onMove={offset => move(itemId, offset)}
          onRemove={() => remove(itemId, t('resume.editor.removed', { name: itemName }))}
        >
          <Content address={{ kind, itemId }} />
        </ListElementCard>
      ))}
      {addButton}
    </>
  );
}
