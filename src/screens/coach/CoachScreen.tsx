import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CoachChat } from '../../components/coach/CoachChat';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { useIsPremium } from '../../store/hooks';

/** A free user cannot open it, so the locked state shows only after a lapse while it is open. */
export function CoachScreen({ navigation }: ScreenProps<'Coach'>) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();

  if (isPremium) {
    return <CoachChat />;
  }
  return (
    <Screen header={<ScreenHeader title={t('coach.title')} />}>
      <EmptyState
        illustration={<IconTile icon={Lock} color="achievement" size={64} />}
        title={t('coach.lockedTitle')}
        message={t('coach.lockedMessage')}
      >
        <Button
          label={t('premium.seePlans')}
          onPress={() => navigation.navigate('Paywall', { reason: 'coach' })}
        />
      </EmptyState>
    </Screen>
  );
}
