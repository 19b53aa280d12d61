import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { INVITE_CODE_LENGTH, parseInviteCode } from '../../../contract/inviteCodes';
import { useParsedField } from '../../hooks/useParsedField';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface Props {
  onClose: () => void;
}

export function InviteCodeSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeField = useParsedField({
    parseText: parseInviteCode,
    errorMessage: t('challenges.invite.invalidCode', { length: INVITE_CODE_LENGTH }),
  });

  function openInvite() {
    const inviteCode = codeField.validateText();
    if (inviteCode !== null) {
      onClose();
      navigation.navigate('JoinChallenge', { inviteCode });
    }
  }

  return (
    <BottomSheet
      title={t('challenges.invite.enterTitle')}
      message={t('challenges.invite.enterMessage')}
      footer={<Button label={t('challenges.invite.find')} onPress={openInvite} />}
      onClose={onClose}
    >
      <TextField
        {...codeField.inputProps}
        label={t('challenges.invite.code')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={openInvite}
      />
    </BottomSheet>
  );
}
