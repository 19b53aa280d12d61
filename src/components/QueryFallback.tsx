import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

interface Props {
  query: { isError: boolean; refetch: () => unknown };
}

/** Rendered in place of content whose query has no data: a spinner, or an error with Retry. */
export function QueryFallback({ query }: Props) {
  const { t } = useTranslation();

  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      illustration={<IconTile icon={CircleAlert} color="error" size={64} />}
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
    >
      <Button label={t('common.retry')} variant="secondary" isCompact onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
