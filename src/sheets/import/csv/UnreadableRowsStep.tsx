import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { UnreadableRow } from '../../../domain/csv/table';
import { colors } from '../../../theme';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { SheetLayout } from '../../SheetLayout';

const PAGE_SIZE = 50;

export interface UnreadableRowsStepProps {
  rows: UnreadableRow[];
  onBack: () => void;
}

export function UnreadableRowsStep({ rows, onBack }: UnreadableRowsStepProps): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <SheetLayout
      title={`${formatCount(rows.length, 'row')} can't be read`}
      action={null}
      footer={<Button label="Back" variant="secondary" onPress={onBack} />}
    >
      <AppText color={colors.textSecondary}>
        These are left out. If you correct the file and import it again, nothing is added twice.
      </AppText>
      <RowGroup variant="inset">
        {rows.slice(0, shownCount).map(({ line, reason }) => (
          <ListRow key={line} title={`Line ${line}`} subtitle={reason} />
        ))}
        {shownCount < rows.length && (
          <ListRow
            title="Show more"
            titleColor={colors.brand}
            subtitle={`${formatInteger(shownCount)} of ${formatInteger(rows.length)} shown`}
            trailing={null}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </SheetLayout>
  );
}
