import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';

interface Props {
  children: ReactNode;
}

/** A card of labelled fields. */
export function FormCard({ children }: Props) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.insideCard },
});
