import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { buildDataExport } from '../../redux/dataExport';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/profile';
import { appearanceChanged, APPEARANCES } from '../../redux/slice/preferencesSlice';
import { spacing } from '../../theme';
import { SignOutDialog } from '../auth/components/SignOutDialog';
import { DeleteAccountDialog } from './components/DeleteAccountDialog';
import { RefusedChanges } from './components/RefusedChanges';
import { SubscriptionRow } from './components/SubscriptionRow';
import { SyncStatusRow } from './components/SyncStatusRow';

function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="secondaryText" style={styles.sectionTitle}>
      {title}
    </AppText>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, fileSharer, getCurrentTime } = useServices();
  const email = useAppSelector(state => state.account?.user.email);
  const profile = useAppSelector(selectProfile);
  const appearance = useAppSelector(state => state.preferences.appearance);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function exportData(): void {
    fileSharer
      .shareFile(buildDataExport(store.getState(), getCurrentTime()))
      .catch(() => showToast(t('settings.export.failed')));
  }

  return (
    <TabScreen header={<TabHeader title={t('settings.title')} subtitle={email} />}>
      <Card isList>
        <ListRow
          icon="account-outline"
          title={t('settings.profile')}
          subtitle={profile?.title}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
        <Divider />
        <SubscriptionRow
          freeAction={
            <Button
              variant="link"
              label={t('settings.subscription.upgrade')}
              onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
            />
          }
        />
        <Divider />
        <ListRow
          icon="credit-card-outline"
          title={t('settings.subscription.manage')}
          onPress={() => navigation.navigate('Subscription')}
        />
      </Card>

      <GroupHeading title={t('settings.appearance.title')} />
      <SegmentedControl
        accessibilityLabel={t('settings.appearance.title')}
        values={APPEARANCES}
        selectedValue={appearance}
        getLabel={value => t(`settings.appearance.${value}`)}
        onSelect={value => store.dispatch(appearanceChanged(value))}
      />

      <GroupHeading title={t('settings.sections.data')} />
      <Card isList>
        <SyncStatusRow />
        <RefusedChanges />
        <Divider />
        <ListRow
          icon="tray-arrow-up"
          title={t('settings.export.label')}
          subtitle={t('settings.export.hint')}
          trailing={null}
          onPress={exportData}
        />
      </Card>

      <GroupHeading title={t('settings.sections.about')} />
      <Card isList>
        <ListRow
          icon="chart-box-outline"
          title={t('settings.aboutData')}
          onPress={() => navigation.navigate('AboutData')}
        />
        <Divider />
        <ListRow
          icon="shield-check-outline"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>

      <GroupHeading title={t('settings.sections.account')} />
      <Card isList>
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('settings.signOut.label')}
          trailing={null}
          onPress={() => setOpenDialog('signOut')}
        />
        <Divider />
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('settings.deleteAccount.label')}
          trailing={null}
          onPress={() => setOpenDialog('deleteAccount')}
        />
      </Card>

      <AppText variant="caption" color="secondaryText" align="center">
        {t('settings.version', { version })}
      </AppText>
      <SignOutDialog isVisible={openDialog === 'signOut'} onClose={closeDialog} />
      <DeleteAccountDialog isVisible={openDialog === 'deleteAccount'} onClose={closeDialog} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.xs, marginBottom: -spacing.xs, marginLeft: spacing.xs },
});
