import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { WORKOUT_ICONS } from './workoutIcons';

const ILLUSTRATED_TYPES = ['walk', 'run', 'cycle', 'strength'] as const;

interface Props {
  onAddWorkout: () => void;
}

export function NoWorkouts({ onAddWorkout }: Props) {
  const { t } = useTranslation();

  return (
    <Card tint="hero" style={styles.card}>
      <EmptyState
        illustration={
          <View style={styles.icons}>
            {ILLUSTRATED_TYPES.map(type => (
              <IconTile key={type} {...WORKOUT_ICONS[type]} size={52} />
            ))}
          </View>
        }
        title={t('activity.emptyTitle')}
        message={t('activity.emptyMessage')}
      >
        <Button label={t('activity.emptyAction')} isCompact onPress={onAddWorkout} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  icons: { flexDirection: 'row', gap: spacing.sm },
});
