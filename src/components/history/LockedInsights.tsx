import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { PanelRow } from './PanelRow';

const PANEL_ROWS = [
  ['averages', 'bestStreak'],
  ['weekdayPattern', 'weightTrend'],
] as const;

export function LockedInsights() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'insights' });

  return (
    <>
      {PANEL_ROWS.map(panels => (
        <PanelRow key={panels[0]}>
          {panels.map(panel => (
            <Card key={panel} onPress={openPaywall} style={styles.panel}>
              <AppText variant="captionStrong" color="textSecondary" style={styles.title}>
                {t(`history.insights.panels.${panel}`)}
              </AppText>
              <View role="img" aria-label={t('history.insights.locked')}>
                <Lock size={16} color={colors.textTertiary} />
              </View>
            </Card>
          ))}
        </PanelRow>
      ))}
      <ListCard tint="achievement">
        <ListRow
          leading={<IconTile icon={Crown} color="achievement" />}
          title={t('history.insights.unlock')}
          subtitle={t('history.insights.unlockDetail')}
          onPress={openPaywall}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
