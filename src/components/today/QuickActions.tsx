import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LogWeightSheet } from '../weight/LogWeightSheet';

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isWeightSheetOpen, setIsWeightSheetOpen] = useState(false);

  const actions = [
    {
      label: t('today.addMeal'),
      Icon: Camera,
      color: colors.food,
      onPress: () => navigation.navigate('AddMeal'),
    },
    {
      label: t('today.addWorkout'),
      Icon: Dumbbell,
      color: colors.primary,
      onPress: () => navigation.navigate('WorkoutForm'),
    },
    {
      label: t('today.logWeight'),
      Icon: Weight,
      color: colors.weight,
      onPress: () => setIsWeightSheetOpen(true),
    },
  ];

  return (
    <>
      <View style={styles.row}>
        {actions.map(({ label, Icon, color, onPress }) => (
          <Card key={label} onPress={onPress} style={styles.action}>
            <Icon size={21} color={color} />
            <AppText variant="captionStrong" align="center">
              {label}
            </AppText>
          </Card>
        ))}
      </View>
      {isWeightSheetOpen && <LogWeightSheet onClose={() => setIsWeightSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
  },
});
