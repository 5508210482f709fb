import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';

interface ListControlsProps {
  /** Names the element in the buttons' accessibility labels. */
  name: string;
  /** Shown before the buttons. */
  caption?: string;
  index: number;
  count: number;
  onMove: (offset: number) => void;
  onRemove?: () => void;
}

const iconStyle = { size: 20, color: 'secondaryText' } as const;

/** The buttons that move or remove one element of a list. */
export function ListControls({
  name,
  caption,
  index,
  count,
  onMove,
  onRemove,
}: ListControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {caption ? (
        <AppText variant="captionStrong" color="secondaryText" style={styles.caption}>
          {caption}
        </AppText>
      ) : null}
      {onRemove && (
        <IconButton
          {...iconStyle}
          icon="trash-can-outline"
          accessibilityLabel={t('common.removeItem', { name })}
          onPress={onRemove}
        />
      )}
      {count > 1 && (
        <>
          <IconButton
            {...iconStyle}
            icon="arrow-up"
            accessibilityLabel={t('resume.editor.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            {...iconStyle}
            icon="arrow-down"
            accessibilityLabel={t('resume.editor.moveDown', { name })}
            isDisabled={index === count - 1}
            onPress={() => onMove(1)}
          />
        </>
      )}
    </View>
  );
}

/** One element of a list, below its name and controls. `isRow` is for a child with its own padding. */
export function ListElementCard({
  isRow = false,
  children,
  ...controls
}: PropsWithChildren<ListControlsProps & { isRow?: boolean }>): ReactNode {
  return (
    <Card style={isRow ? styles.rowCard : styles.card}>
      <ListControls caption={controls.name} {...controls} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.gap },
  rowCard: { gap: 0, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  caption: { flex: 1 },
});
