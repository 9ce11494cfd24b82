import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../Haptics';

export const nativeHaptics: Haptics = { playLightImpact: () => trigger('impactLight') };
