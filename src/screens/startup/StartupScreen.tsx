import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';

/** Continues the native launch screen while the database opens. */
export function StartupScreen(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Opening Beltline" style={styles.screen}>
      <BrandMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
