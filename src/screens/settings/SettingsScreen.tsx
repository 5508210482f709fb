import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { TabHeader } from '../../components/layout/TabHeader';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/profile';
import { SignOutDialog } from '../auth/components/SignOutDialog';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useAppSelector(state => state.account?.user.email);
  const profile = useAppSelector(selectProfile);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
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
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('settings.signOut.label')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </Card>
      <SignOutDialog isVisible={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </TabScreen>
  );
}
