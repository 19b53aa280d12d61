import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { AppText } from '../AppText';

interface Props {
  inviteCode: string;
}

export function InviteCode({ inviteCode }: Props) {
  const { t } = useTranslation();

  return (
    <View style={styles.box}>
      <AppText variant="label" color="textSecondary">
        {t('challenges.invite.code')}
      </AppText>
      <AppText selectable variant="metric" align="center" style={styles.code}>
        {inviteCode}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.border,
  },
  code: { letterSpacing: spacing.xs },
});
