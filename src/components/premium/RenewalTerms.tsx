import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextLink } from '../TextLink';

export function RenewalTerms() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiUrl, links } = useDependencies();

  return (
    <View style={styles.row}>
      <AppText variant="footnote" color="textTertiary" style={styles.terms}>
        {t('premium.renewalTerms')}
      </AppText>
      <TextLink
        label={t('premium.terms')}
        color="textSecondary"
        onPress={() => links.openUrl(`${apiUrl}/terms`)}
      />
      <TextLink
        label={t('premium.privacy')}
        color="textSecondary"
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  terms: { flex: 1 },
});
