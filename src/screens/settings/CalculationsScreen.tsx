import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Route from 'lucide-react-native/icons/route';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IntroCard } from '../../components/data/IntroCard';
import { TopicCard } from '../../components/data/TopicCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextLink } from '../../components/TextLink';
import { useDependencies } from '../../hooks/useDependencies';
import { colors, radius, spacing } from '../../theme';

const TOPICS = [
  { name: 'distance', icon: Route, color: 'primary' },
  { name: 'walking', icon: Footprints, color: 'primary' },
  { name: 'workouts', icon: Dumbbell, color: 'primary' },
  { name: 'activeKcal', icon: Flame, color: 'primary' },
  { name: 'kcalTarget', icon: Target, color: 'food' },
  { name: 'food', icon: Utensils, color: 'food' },
  { name: 'weightTrend', icon: TrendingDown, color: 'weight' },
  { name: 'statistics', icon: ChartNoAxesColumn, color: 'achievement' },
] as const;

const SOURCE_URL_BY_TOPIC: Record<string, string> = {
  workouts: 'https://doi.org/10.1249/MSS.0b013e31821ece12',
  kcalTarget: 'https://doi.org/10.1093/ajcn/51.2.241',
  weightTrend: 'https://www.fourmilab.ch/hackdiet/e4/signalnoise.html',
};

export function CalculationsScreen() {
  const { t } = useTranslation();
  const { links } = useDependencies();

  return (
    <Screen header={<ScreenHeader title={t('settings.calculations')} />}>
      <IntroCard
        icon={HeartPulse}
        title={t('about.calculations.title')}
        message={t('about.calculations.message')}
      />
      {TOPICS.map(({ name, icon, color }) => {
        const topic = t(`about.calculations.topics.${name}`, { returnObjects: true });
        const sourceUrl = SOURCE_URL_BY_TOPIC[name];
        return (
          <TopicCard key={name} icon={icon} color={color} title={topic.title}>
            <View style={styles.formula}>
              <AppText variant="bodyStrong" color={color} align="center">
                {topic.formula}
              </AppText>
            </View>
            <AppText color="textSecondary">{topic.explanation}</AppText>
            <AppText variant="caption" color="textTertiary">
              {t('about.calculations.source', { source: topic.source })}
            </AppText>
            {sourceUrl && (
              <TextLink
                label={t('about.calculations.openSource')}
                color={color}
                onPress={() => links.openUrl(sourceUrl)}
              />
            )}
          </TopicCard>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  formula: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
});
