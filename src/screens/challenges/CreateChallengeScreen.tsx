import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { findChallengeDateError, MAX_CHALLENGE_DAY_COUNT } from '../../../contract/challengeDates';
import { MAX_CHALLENGE_NAME_LENGTH, MAX_PARTICIPANT_COUNT } from '../../../contract/challenges';
import { RequestErrorNotice } from '../../components/account/RequestErrorNotice';
import { SignInGate } from '../../components/account/SignInGate';
import { Button } from '../../components/Button';
import { ChallengeDateFields } from '../../components/challenges/ChallengeDateFields';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormCard } from '../../components/FormCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionFootnote } from '../../components/SectionFootnote';
import { TextField } from '../../components/TextField';
import { getChallengeRange } from '../../domain/challenges';
import type { DateRange } from '../../domain/dates';
import { useNameField } from '../../hooks/useParsedField';
import type { ScreenProps } from '../../navigation/routes';
import { useCreateChallengeMutation } from '../../store/endpoints/challengeEndpoints';
import { useToday } from '../../store/hooks';

const DEFAULT_DAY_COUNT = 7;

export function CreateChallengeScreen({ navigation }: ScreenProps<'CreateChallenge'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [createChallenge, { error }] = useCreateChallengeMutation();
  const isSavedRef = useRef(false);

  const [id] = useState(() => createUuid());
  const nameField = useNameField(MAX_CHALLENGE_NAME_LENGTH);
  const [pickedRange, setPickedRange] = useState<DateRange | null>(null);
  const range = pickedRange ?? getChallengeRange(today, DEFAULT_DAY_COUNT);
  const dateError = findChallengeDateError(range, today);

  async function submitChallenge() {
    const name = nameField.validateText();
    if (name === null || dateError) {
      return;
    }
    const { data: challengeId } = await createChallenge({ id, name, ...range });
    if (challengeId !== undefined && navigation.isFocused()) {
      isSavedRef.current = true;
      navigation.replace('ChallengeDetail', { challengeId });
    }
  }

  // The form's state is outside the gate, so it survives signing in again after a 401.
  return (
    <SignInGate>
      <Screen
        header={<ScreenHeader title={t('challenges.create.title')} exit="close" />}
        footer={
          <>
            {dateError && (
              <Notice
                message={t(`challenges.create.dateErrors.${dateError}`, {
                  maxDayCount: MAX_CHALLENGE_DAY_COUNT,
                })}
              />
            )}
            <RequestErrorNotice error={error} />
            <Button label={t('challenges.create.submit')} onPress={submitChallenge} />
          </>
        }
      >
        <FormCard>
          <TextField
            {...nameField.inputProps}
            label={t('challenges.create.name')}
            placeholder={t('challenges.create.namePlaceholder')}
            returnKeyType="done"
          />
        </FormCard>
        <ChallengeDateFields range={range} onChange={setPickedRange} />
        <SectionFootnote
          text={t('challenges.create.note', { friendCount: MAX_PARTICIPANT_COUNT - 1 })}
        />
        <DiscardGuard
          hasUnsavedChanges={nameField.inputProps.value !== ''}
          isSavedRef={isSavedRef}
        />
      </Screen>
    </SignInGate>
  );
}
