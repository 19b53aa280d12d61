import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme';
import { Card } from './Card';
import { Separator } from './Separator';

interface Props {
  children: ReactNode;
  tint?: ColorName;
}

/** A card of rows with a separator between them. A virtualised list uses `ListCardSegment`. */
export function ListCard({ children, tint }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card tint={tint} style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
