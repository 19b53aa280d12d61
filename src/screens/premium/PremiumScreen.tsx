import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { AppLogo } from '../../components/AppLogo';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { BenefitList } from '../../components/premium/BenefitList';
import { BillingNotice } from '../../components/premium/BillingNotice';
import { SubscriptionDetails } from '../../components/premium/SubscriptionDetails';
import { useBillingActions } from '../../components/premium/useBillingActions';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { FREE_ANALYSIS_COUNT } from '../../domain/analysisAllowance';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const entitlement = useAppSelector(state => state.entitlement);
  const { status, resetStatus, openSubscriptionSettings, restorePurchases } = useBillingActions();

  function openPaywall() {
    resetStatus();
    navigation.navigate('Paywall', { reason: 'settings' });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('premium.title')} />}
      footer={
        <>
          <BillingNotice status={status} />
          {entitlement ? (
            <Button label={t('premium.manage')} onPress={openSubscriptionSettings} />
          ) : (
            <Button label={t('premium.seePlans')} onPress={openPaywall} />
          )}
        </>
      }
    >
      {entitlement ? (
        <>
          <Card tint="hero">
            <EmptyState
              illustration={<IconTile icon={Crown} color="achievement" size={56} />}
              title={t('premium.productName')}
              message={t(
                entitlement.willRenew ? 'premium.status.thanks' : 'premium.status.recordsKept',
              )}
            />
          </Card>
          <SubscriptionDetails entitlement={entitlement} />
        </>
      ) : (
        <Card isLarge>
          <EmptyState
            illustration={<AppLogo size={56} />}
            title={t('premium.status.freeTitle')}
            message={t('premium.status.freeMessage', { scanCount: FREE_ANALYSIS_COUNT })}
          />
        </Card>
      )}
      <SectionHeader title={t(entitlement ? 'premium.included' : 'premium.withPremium')} />
      <BenefitList />
      <Button label={t('premium.restore')} variant="text" isCompact onPress={restorePurchases} />
    </Screen>
  );
}
