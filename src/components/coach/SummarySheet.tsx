import { useTranslation } from 'react-i18next';
import { COACH_SUMMARY_DAY_COUNT } from '../../../contract/coach';
import { useGetCoachSummaryQuery } from '../../store/endpoints/coachEndpoints';
import { useToday } from '../../store/hooks';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { QueryFallback } from '../QueryFallback';
import { SummaryGoals } from './SummaryGoals';
import { SummaryTable } from './SummaryTable';

interface Props {
  hasConsent: boolean;
  onChangeConsent: (hasConsent: boolean) => Promise<void>;
  onClose: () => void;
}

export function SummarySheet({ hasConsent, onChangeConsent, onClose }: Props) {
  const { t } = useTranslation();
  const summaryQuery = useGetCoachSummaryQuery(useToday());
  const summary = summaryQuery.data;

  return (
    <BottomSheet
      title={t('coach.consent.sheetTitle', { dayCount: COACH_SUMMARY_DAY_COUNT })}
      message={t(hasConsent ? 'coach.consent.onMessage' : 'coach.consent.offMessage')}
      onClose={onClose}
      footer={
        <>
          {summary && (
            <Button
              label={t(hasConsent ? 'coach.consent.stop' : 'coach.consent.share')}
              variant={hasConsent ? 'destructive' : 'primary'}
              onPress={() => onChangeConsent(!hasConsent)}
            />
          )}
          <Button
            label={t(hasConsent ? 'common.done' : 'coach.consent.notNow')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      {summary ? (
        <>
          <SummaryGoals summary={summary} />
          <SummaryTable summary={summary} />
        </>
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
    </BottomSheet>
  );
}
