import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { getTint, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';

export function WidgetInstructions() {
  const { t } = useTranslation();
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  const instructions = t(`widget.instructions.${system}`, { returnObjects: true });

  return (
    <ListCard>
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible style={styles.row}>
          <View style={styles.ordinal}>
            <AppText variant="captionStrong" color="primary" align="center">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.instruction}>{instruction}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  ordinal: {
    minWidth: 26,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: getTint('primary'),
  },
  instruction: { flex: 1 },
});
