import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Metric } from '../Metric';

interface Props extends ComponentProps<typeof Metric> {
  caption: string;
}

export function InsightValue({ caption, ...metricProps }: Props) {
  return (
    <>
      <Metric {...metricProps} />
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: 'auto' },
});
