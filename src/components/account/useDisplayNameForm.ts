import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../contract/account';
import { useNameField } from '../../hooks/useParsedField';
import { useSetDisplayNameMutation } from '../../store/endpoints/accountEndpoints';

export function useDisplayNameForm(initialName: string, onSaved?: () => void) {
  const { t } = useTranslation();
  const [setDisplayName, { error, isLoading }] = useSetDisplayNameMutation();
  const nameField = useNameField(MAX_DISPLAY_NAME_LENGTH, initialName);

  async function saveName() {
    const displayName = nameField.validateText();
    if (displayName === null || isLoading) {
      return;
    }
    const result = await setDisplayName(displayName);
    if (!result.error) {
      onSaved?.();
    }
  }

  const fieldProps = {
    ...nameField.inputProps,
    label: t('account.name.label'),
    autoFocus: true,
    autoCapitalize: 'words',
    autoComplete: 'given-name',
    autoCorrect: false,
    returnKeyType: 'done',
    onSubmitEditing: saveName,
  } as const;

  return { fieldProps, saveName, isSaving: isLoading, requestError: error };
}
