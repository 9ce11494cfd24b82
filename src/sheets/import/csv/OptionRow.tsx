import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../theme';

export interface OptionRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of a list from which the user selects one. */
export function OptionRow({ label, detail, isSelected, onSelect }: OptionRowProps): ReactElement {
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={detail}
      subtitleLineLimit={1}
      trailing={<Icon size={22} color={isSelected ? colors.brand : colors.textTertiary} />}
      onPress={onSelect}
    />
  );
}
