import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown opposite the label, such as a count. */
  counter?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

export function Field({
  label,
  isOptional = false,
  counter,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const { t } = useTranslation();
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
          {isOptional && <AppText color="secondaryText"> {t('common.optional')}</AppText>}
        </AppText>
        {counter ? (
          <AppText variant="caption" color={error ? 'error' : 'secondaryText'}>
            {counter}
          </AppText>
        ) : null}
      </View>
      {children}
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'secondaryText'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
