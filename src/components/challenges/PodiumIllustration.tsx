import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { PodiumBlock } from './PodiumBlock';

export function PodiumIllustration() {
  return (
    <View aria-hidden style={styles.podium}>
      {[2, 1, 3].map(rank => (
        <View key={rank} style={styles.column}>
          {rank === 1 && <Crown size={32} color={colors.achievement} />}
          <PodiumBlock rank={rank} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { width: 64, alignItems: 'center', gap: spacing.sm },
});
