import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../AppLogo';

/** Continues the native launch screen until the database is open. */
export function LaunchView() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('startup.loading')} style={styles.container}>
      <AppLogo size={104} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
