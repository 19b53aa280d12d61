import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SupportForm } from '../../components/support/SupportForm';
import type { ScreenProps } from '../../navigation/routes';
import { useGetSupportDraftQuery } from '../../store/endpoints/supportEndpoints';

export function SupportScreen({ navigation, route }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  const draftQuery = useGetSupportDraftQuery();
  const [sentReplyAddress, setSentReplyAddress] = useState<string | null>(null);
  const header = <ScreenHeader title={t('settings.support')} />;

  if (sentReplyAddress !== null) {
    return (
      <Screen
        hasGlow
        header={header}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          illustration={<IconTile icon={MailCheck} color="primary" size={64} />}
          title={t('support.sentTitle')}
          message={t('support.sentMessage', { replyAddress: sentReplyAddress })}
        />
      </Screen>
    );
  }
  if (!draftQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={draftQuery} />
      </Screen>
    );
  }
  return (
    <SupportForm
      savedDraft={draftQuery.data}
      prefilledMessage={route.params?.draftMessage}
      onSent={setSentReplyAddress}
    />
  );
}
