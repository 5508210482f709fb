import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resume, ResumeLink } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { STORAGE_LIMITS } from '../../../domain/resume/limits';
import { useListEdits } from '../hooks/useListEdits';
import { bindProperty } from '../hooks/useResumeText';
import { BoundTextField, URL_INPUT_OPTIONS } from './BoundTextField';
import { ListElementCard } from './ListControls';

export function LinkList(): ReactNode {
  const { t } = useTranslation();
  const { ids, append, move, remove } = useListEdits(resume => resume.contact.links);
  return (
    <>
      {ids.map((id, index) => {
        const findLink = (resume: Resume): ResumeLink | undefined =>
          resume.contact.links.find(link => link.id === id);
        return (
          <ListElementCard
            key={id}
            name={t('resume.contact.link', { number: index + 1 })}
            index={index}
            count={ids.length}
            onMove={offset => move(id, offset)}
            onRemove={() => remove(id, t('resume.contact.linkRemoved'))}
          >
            <BoundTextField
              {...URL_INPUT_OPTIONS}
              label="linkUrl"
              placeholder={t('resume.contact.linkPlaceholder')}
              binding={bindProperty(findLink, 'url', STORAGE_LIMITS.lineLength)}
            />
            <BoundTextField
              label="linkLabel"
              isOptional
              binding={bindProperty(findLink, 'label', STORAGE_LIMITS.lineLength)}
            />
          </ListElementCard>
        );
      })}
      <Button
        variant="secondary"
        icon="plus"
        label={t('resume.contact.addLink')}
        isDisabled={ids.length >= STORAGE_LIMITS.linkCount}
        onPress={() => append(id => ({ id, label: '', url: '' }))}
      />
    </>
  );
}
