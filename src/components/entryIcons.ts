import type { LucideIcon } from 'lucide-react-native';
import Angry from 'lucide-react-native/icons/angry';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Frown from 'lucide-react-native/icons/frown';
import Laugh from 'lucide-react-native/icons/laugh';
import Meh from 'lucide-react-native/icons/meh';
import Ruler from 'lucide-react-native/icons/ruler';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Smile from 'lucide-react-native/icons/smile';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Entry, EntryCollection, Rating } from '../domain/records';
import { colors } from '../theme';

export interface EntryIcon {
  icon: LucideIcon;
  iconColor: string;
}

export const COLLECTION_ICONS: Record<EntryCollection, EntryIcon> = {
  measurements: { icon: Ruler, iconColor: colors.brand },
  meals: { icon: Utensils, iconColor: colors.seriesMeal },
  workouts: { icon: Dumbbell, iconColor: colors.seriesWorkout },
  moods: { icon: Smile, iconColor: colors.seriesMood },
};

export const MOOD_FACES: Record<Rating, LucideIcon> = {
  1: Angry,
  2: Frown,
  3: Meh,
  4: Smile,
  5: Laugh,
};

export function getEntryIcon({ collection, record }: Entry): EntryIcon {
  if (collection === 'meals' && !record.onPlan) {
    return { icon: Shuffle, iconColor: colors.textTertiary };
  }
  if (collection === 'moods') {
    return { ...COLLECTION_ICONS.moods, icon: MOOD_FACES[record.score] };
  }
  return COLLECTION_ICONS[collection];
}
