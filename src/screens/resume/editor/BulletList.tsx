import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { findItem, type ItemAddress } from '../../../domain/resume/edits';
import { STORAGE_LIMITS } from '../../../domain/resume/limits';
import { spacing } from '../../../theme';
import { useListEdits } from '../hooks/useListEdits';
import { BulletField } from './BulletField';
import { ListControls } from './ListControls';

interface BulletListProps {
  address: ItemAddress;
  /** Adds the buttons that move and remove each bullet. */
  hasControls?: boolean;
  focusedId?: string;
}

export function BulletList({
  address,
  hasControls = false,
  focusedId,
}: BulletListProps): ReactNode {
  const { t } = useTranslation();
  const { ids, append, move, remove } = useListEdits(resume => findItem(resume, address)?.bullets);
  const [addedId, setAddedId] = useState<string | null>(null);
  return (
    <View>
      {ids.map((id, index) => {
        const label = t('resume.bullets.label', { number: index + 1 });
        return (
          <View key={id}>
            <Divider />
            {hasControls && (
              <ListControls
                name={label}
                caption={label}
                index={index}
                count={ids.length}
                onMove={offset => move(id, offset)}
                onRemove={() => remove(id, t('resume.bullets.removed'))}
              />
            )}
            <BulletField
              address={address}
              bulletId={id}
              label={label}
              autoFocus={id === (addedId ?? focusedId)}
            />
          </View>
        );
      })}
      <Button
        variant="link"
        icon="plus"
        label={t('resume.bullets.add')}
        isDisabled={ids.length >= STORAGE_LIMITS.bulletCount}
        onPress={() => setAddedId(append(id => ({ id, text: '' })))}
        style={styles.addButton}
      />
    </View>
  );
}

/** The bullets of an item's form, with their controls. */
export function BulletCard(props: Omit<BulletListProps, 'hasControls'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t('resume.fields.highlights')}
      </AppText>
      <BulletList {...props} hasControls />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
