import { useTranslation } from 'react-i18next';
import { Image, type ImageStyle, type StyleProp, StyleSheet } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { colors, radius } from '../../theme';

interface Props {
  photoPath: string;
  style: StyleProp<ImageStyle>;
}

export function MealPhoto({ photoPath, style }: Props) {
  const { t } = useTranslation();
  const { files } = useDependencies();

  return (
    <Image
      accessible
      accessibilityIgnoresInvertColors
      aria-label={t('food.mealPhoto')}
      source={{ uri: files.getUri(photoPath) }}
      style={[styles.photo, style]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
});
