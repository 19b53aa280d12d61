import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type ColorName, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { InsightValue } from './InsightValue';

interface Props {
  title: string;
  tint: ColorName;
  query: { data?: unknown; isError: boolean };
  /** Says what the panel needs. It is shown when the query has loaded and there are no children. */
  requirement: string;
  children: ReactNode;
  onPress?: () => void;
}

export function InsightPanel({ title, tint, query, requirement, children, onPress }: Props) {
  const { t } = useTranslation();
  const isSettled = query.isError || query.data !== undefined;

  return (
    <Card tint={tint} onPress={onPress} style={styles.panel}>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
      {!children && isSettled && (
        <InsightValue
          value={t('history.insights.noValue')}
          color="textTertiary"
          caption={query.isError ? t('common.loadFailedTitle') : requirement}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: 107, gap: spacing.xs, paddingBottom: spacing.md },
});
