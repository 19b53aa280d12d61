import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useGetAccountStateQuery } from '../../store/endpoints/accountEndpoints';
import { SettingsRow } from '../settings/SettingsRow';

export function AccountSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useGetAccountStateQuery();

  return (
    <SettingsRow
      icon={Users}
      color="primary"
      title={t('account.title')}
      value={data && (data.account?.displayName ?? data.account?.email ?? t('account.signedOut'))}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
