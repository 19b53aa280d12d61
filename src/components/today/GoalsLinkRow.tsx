import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

interface Props {
  /** A pill at the start of the row. */
  children?: ReactNode;
}

export function GoalsLinkRow({ children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {children}
      <AppPressable onPress={() => navigation.navigate('Goals')} style={styles.link}>
        <AppText variant="caption" color="textSecondary">
          {t('today.goals')}
        </AppText>
        <ChevronRight size={18} color={colors.textTertiary} />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: 'auto',
  },
});
