import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { AccountDetails } from '../../components/account/AccountDetails';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useGetAccountStateQuery } from '../../store/endpoints/accountEndpoints';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const accountQuery = useGetAccountStateQuery();
  const { data } = accountQuery;

  return (
    <Screen header={<ScreenHeader title={t('account.title')} />}>
      {!data && <QueryFallback query={accountQuery} />}
      {data?.account && <AccountDetails account={data.account} />}
      {data?.account === null && (
        <EmptyState
          illustration={<IconTile icon={Users} color="primary" size={64} />}
          title={t('account.signedOut')}
          message={t(data.expiredEmail ? 'account.sessionExpired' : 'account.signedOutMessage')}
        >
          <Button
            label={t('account.openChallenges')}
            isCompact
            onPress={() => navigation.navigate('Challenges')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
