import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { PremiumPlan } from '../../../contract/premium';
import { Button } from '../../components/Button';
import { BenefitList } from '../../components/premium/BenefitList';
import { BillingNotice } from '../../components/premium/BillingNotice';
import { PaywallHeading } from '../../components/premium/PaywallHeading';
import { PlanPicker } from '../../components/premium/PlanPicker';
import { PlanPickerFallback } from '../../components/premium/PlanPickerFallback';
import { RenewalTerms } from '../../components/premium/RenewalTerms';
import { useBillingActions } from '../../components/premium/useBillingActions';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextLink } from '../../components/TextLink';
import { useDependencies } from '../../hooks/useDependencies';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useGetProductsByPlanQuery } from '../../store/endpoints/premiumEndpoints';
import { useIsPremium } from '../../store/hooks';

const MIN_FULL_LAYOUT_HEIGHT = 760;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { reason, manualEntry } = route.params;
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const isPremium = useIsPremium();
  const { data: products, isFetching, refetch } = useGetProductsByPlanQuery();
  const { status, purchasePlan, restorePurchases } = useBillingActions();
  const [plan, setPlan] = useState<PremiumPlan>('yearly');

  // A purchase, a restore and the approval of a pending purchase all end here.
  useEffect(() => {
    if (isPremium && isFocused) {
      haptics.playFeedback('success');
      showToast({ message: t('premium.welcome') });
      navigation.goBack();
    }
  }, [haptics, isFocused, isPremium, navigation, showToast, t]);

  const restoreLink = (
    <TextLink
      label={t(status === 'restoring' ? 'premium.restoring' : 'premium.restore')}
      color="textSecondary"
      onPress={restorePurchases}
    />
  );

  return (
    <Screen
      hasGlow
      header={<ScreenHeader exit="close" action={restoreLink} />}
      footer={
        <>
          <BillingNotice status={status} />
          {products ? (
            <Button
              label={t(`premium.subscribe.${plan}`, { price: products[plan].displayPrice })}
              onPress={() => purchasePlan(plan)}
            />
          ) : (
            <Button
              label={t(isFetching ? 'premium.loadingPlans' : 'common.retry')}
              variant="secondary"
              isDisabled={isFetching}
              onPress={refetch}
            />
          )}
          {manualEntry && (
            <Button
              label={t('premium.enterManually')}
              variant="text"
              isCompact
              onPress={() => navigation.replace('ReviewMeal', manualEntry)}
            />
          )}
          <RenewalTerms />
        </>
      }
    >
      <PaywallHeading reason={reason} hasIcon={!isCompact} />
      {/* A short screen lists the benefits last, so that both prices show without scrolling. */}
      {!isCompact && <BenefitList />}
      {products ? (
        <PlanPicker products={products} selectedPlan={plan} onSelect={setPlan} />
      ) : (
        <PlanPickerFallback isLoading={isFetching} />
      )}
      {isCompact && <BenefitList />}
    </Screen>
  );
}
