import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { spacing } from '../../theme';

export interface ButtonPairProps {
  left: ButtonProps;
  right: ButtonProps;
}

/** Two buttons side by side, which stack when large text does not fit. */
export function ButtonPair({ left, right }: ButtonPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button {...left} style={styles.button} />
      <Button {...right} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
