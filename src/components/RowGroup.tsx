import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';
import { Card } from './Card';

export interface RowGroupProps {
  variant?: 'plain' | 'inset';
  children: ReactNode;
}

/** A card of rows with a divider between them. */
export function RowGroup({ variant, children }: RowGroupProps): ReactElement {
  return (
    <Card variant={variant} style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
