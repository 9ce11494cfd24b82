import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, radius } from '../theme';

export interface IconTileProps {
  icon: LucideIcon;
  /** A six-digit hex colour. The tile is a tint of it. */
  color: string;
}

export function IconTile({ icon: Icon, color }: IconTileProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <Icon size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small + 2,
  },
});
