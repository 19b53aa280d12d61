import LogIn from 'lucide-react-native/icons/log-in';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IntroCard } from '../../components/data/IntroCard';
import { StoredRecordCounts } from '../../components/data/StoredRecordCounts';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionFootnote } from '../../components/SectionFootnote';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useGetAccountStateQuery } from '../../store/endpoints/accountEndpoints';
import { useDeleteAllDataMutation } from '../../store/endpoints/dataEndpoints';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteAllData, { isError }] = useDeleteAllDataMutation();
  const { account, expiredEmail } = useGetAccountStateQuery().data ?? {};

  async function confirmDeletion() {
    const { error } = await deleteAllData();
    if (!error) {
      showToast({ message: t('data.deletion.done') });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deleteData')} />}
      footer={
        <Button
          label={t('settings.deleteData')}
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <IntroCard
        icon={Trash}
        color="error"
        title={t('data.deletion.title')}
        message={t(account === null ? 'data.deletion.signedOutMessage' : 'data.deletion.message')}
      />
      <ListCard>
        <SettingsRow
          icon={Upload}
          color="primary"
          title={t('data.deletion.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
        {expiredEmail && (
          <SettingsRow
            icon={LogIn}
            color="weight"
            title={t('data.deletion.signInFirst')}
            onPress={() => navigation.navigate('Challenges')}
          />
        )}
      </ListCard>
      <SectionHeader title={t('data.deletion.deleted')} />
      <StoredRecordCounts />
      <SectionFootnote text={t('data.deletion.deletedNote')} />
      <SectionFootnote text={t('data.deletion.keptNote')} />
      {isConfirming && (
        <ConfirmationSheet
          title={t('data.deletion.confirmTitle')}
          message={t('data.deletion.confirmMessage')}
          confirmLabel={t('data.deletion.confirm')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        >
          {expiredEmail && (
            <Notice
              color="achievement"
              message={t('data.deletion.accountStays', { email: expiredEmail })}
            />
          )}
          {isError && <Notice message={t('data.deletion.failed')} />}
        </ConfirmationSheet>
      )}
    </Screen>
  );
}
