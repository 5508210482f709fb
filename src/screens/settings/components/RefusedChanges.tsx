import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useAppSelector } from '../../../redux/hooks';
import { getRecordKey, type StoredRecord } from '../../../redux/records/recordTypes';
import { selectUnsyncedRecords } from '../../../redux/records/selectors';

/** A refused record may be invalid for its type, so its name is read without a schema. */
const NAME_FIELDS = ['name', 'company', 'title', 'nextTitle'];

function findRecordName({ data }: StoredRecord): string | undefined {
  return NAME_FIELDS.map(field => data?.[field]).find(value => typeof value === 'string');
}

export function RefusedChanges(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useAppSelector(state => selectUnsyncedRecords(state, 'refused'), shallowEqual);

  function openRecord({ type, id }: StoredRecord): void {
    if (type === 'profile') navigation.navigate('ProfileEdit');
    else if (type === 'offer') navigation.navigate('OfferForm', { offerId: id });
    else if (type === 'resume') navigation.navigate('ResumeEditor', { resumeId: id });
    else navigation.navigate('Tabs', { screen: 'Estimates' });
  }

  if (records.length === 0) return null;
  return (
    <View>
      <AppText variant="caption" color="warning">
        {t('settings.sync.refused', { count: records.length })}
      </AppText>
      {records.map(record => (
        <ListRow
          key={getRecordKey(record)}
          icon="alert-circle-outline"
          tone="warning"
          title={t(`settings.sync.recordTypes.${record.type}`, {
            defaultValue: t('settings.sync.recordTypes.unknown'),
          })}
          onPress={record.data ? () => openRecord(record) : undefined}
          subtitle={
            findRecordName(record) ??
            t(record.data ? 'settings.sync.unnamed' : 'settings.sync.deleted')
          }
        />
      ))}
    </View>
  );
}
