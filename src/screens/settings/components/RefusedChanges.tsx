import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { DetailRow } from '../../../components/DetailRow';
import { useAppSelector } from '../../../redux/hooks';
import { getRecordKey, type StoredRecord } from '../../../redux/records/recordTypes';
import { selectUnsyncedRecords } from '../../../redux/records/selectors';
import { spacing } from '../../../theme';

/** A refused record may be invalid for its type, so its name is read without a schema. */
const NAME_FIELDS = ['name', 'company', 'title', 'nextTitle'];

function findRecordName({ data }: StoredRecord): string | undefined {
  return NAME_FIELDS.map(field => data?.[field]).find(value => typeof value === 'string');
}

export function RefusedChanges(): ReactNode {
  const { t } = useTranslation();
  const records = useAppSelector(state => selectUnsyncedRecords(state, 'refused'), shallowEqual);
  if (records.length === 0) return null;
  return (
    <View style={styles.list}>
      <AppText variant="caption" color="warning">
        {t('settings.sync.refused', { count: records.length })}
      </AppText>
      {records.map(record => (
        <DetailRow
          key={getRecordKey(record)}
          label={t(`settings.sync.recordTypes.${record.type}`, {
            defaultValue: t('settings.sync.recordTypes.unknown'),
          })}
          value={
            findRecordName(record) ??
            t(record.data ? 'settings.sync.unnamed' : 'settings.sync.deleted')
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, paddingBottom: spacing.gap } });
