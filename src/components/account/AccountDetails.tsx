import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../../contract/account';
import {
  useDeleteAccountMutation,
  useSignOutMutation,
} from '../../store/endpoints/accountEndpoints';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListCard } from '../ListCard';
import { SectionFootnote } from '../SectionFootnote';
import { SettingsRow } from '../settings/SettingsRow';
import { Avatar } from './Avatar';
import { DisplayNameSheet } from './DisplayNameSheet';
import { EndSessionSheet } from './EndSessionSheet';

interface Props {
  account: Account;
}

export function AccountDetails({ account: { id, email, displayName } }: Props) {
  const { t } = useTranslation();
  const [signOut] = useSignOutMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  const [openSheet, setOpenSheet] = useState<'name' | 'signOut' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Card tint="hero" style={styles.hero}>
        <Avatar user={{ userId: id, displayName: displayName ?? email }} isCurrentUser size={72} />
        <View style={styles.identity}>
          {displayName !== null && (
            <AppText variant="heading" align="center">
              {displayName}
            </AppText>
          )}
          <AppText color="textSecondary" align="center">
            {email}
          </AppText>
        </View>
      </Card>
      <ListCard>
        <SettingsRow
          icon={Pencil}
          color="primary"
          title={t('account.name.editTitle')}
          onPress={() => setOpenSheet('name')}
        />
        <SettingsRow
          icon={LogOut}
          color="weight"
          title={t('account.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <SettingsRow
          icon={Trash}
          color="error"
          title={t('account.deletion.action')}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListCard>
      <SectionFootnote text={t('account.storedData')} />

      {openSheet === 'name' && (
        <DisplayNameSheet displayName={displayName ?? ''} onClose={closeSheet} />
      )}
      {openSheet === 'signOut' && (
        <EndSessionSheet action="signOut" sendRequest={signOut} onClose={closeSheet} />
      )}
      {openSheet === 'deletion' && (
        <EndSessionSheet action="deletion" sendRequest={deleteAccount} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  identity: { alignSelf: 'stretch' },
});
