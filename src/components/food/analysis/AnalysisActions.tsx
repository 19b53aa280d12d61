import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useRetryMealAnalysisMutation } from '../../../store/endpoints/mealEndpoints';
import { Button } from '../../Button';
import { Notice } from '../../Notice';
import type { AnalysisState } from '../useAnalysisState';

interface Props {
  mealId: string;
  state: Exclude<AnalysisState, 'analysing'>;
}

/** What the user can do with a photo that is not being analysed. */
export function AnalysisActions({ mealId, state }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [retryMealAnalysis, { isError }] = useRetryMealAnalysisMutation();

  return (
    <>
      {isError && <Notice message={t('common.saveFailed')} />}
      <Button
        label={t('food.enterManually')}
        onPress={() => navigation.navigate('ReviewMeal', { mealId })}
      />
      {(state === 'failed' || state === 'stalled') && (
        <Button
          label={t('common.retry')}
          icon={RotateCcw}
          variant="secondary"
          onPress={() => retryMealAnalysis(mealId)}
        />
      )}
      {state === 'overAllowance' && (
        <Button
          label={t('food.analysis.getPremium')}
          icon={Crown}
          variant="secondary"
          onPress={() =>
            navigation.navigate('Paywall', { reason: 'scans', manualEntry: { mealId } })
          }
        />
      )}
    </>
  );
}
