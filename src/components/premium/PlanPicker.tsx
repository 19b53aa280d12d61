import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PremiumPlan } from '../../../contract/premium';
import { calculatePricePerMonth, calculateSavingPercent } from '../../domain/planPrices';
import type { ProductsByPlan } from '../../services/premium/purchases';
import { spacing } from '../../theme';
import { PlanCard } from './PlanCard';

interface Props {
  products: ProductsByPlan;
  selectedPlan: PremiumPlan;
  onSelect: (plan: PremiumPlan) => void;
}

export function PlanPicker({ products: { monthly, yearly }, selectedPlan, onSelect }: Props) {
  const { t, i18n } = useTranslation();
  const pricePerMonth = new Intl.NumberFormat(i18n.language, {
    style: 'currency',
    currency: yearly.currencyCode,
  }).format(calculatePricePerMonth(yearly.price));

  return (
    <View role="radiogroup" aria-label={t('premium.plan')} style={styles.row}>
      <PlanCard
        product={yearly}
        detail={t('premium.pricePerMonth', { price: pricePerMonth })}
        savingPercent={calculateSavingPercent(yearly.price, monthly.price)}
        isSelected={selectedPlan === 'yearly'}
        onPress={() => onSelect('yearly')}
      />
      <PlanCard
        product={monthly}
        detail={t('premium.billedMonthly')}
        isSelected={selectedPlan === 'monthly'}
        onPress={() => onSelect('monthly')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.betweenCards },
});
