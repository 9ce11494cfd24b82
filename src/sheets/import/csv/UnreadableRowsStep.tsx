import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import type { UnreadableRow } from '../../../domain/csv/convertRows';
import { colors } from '../../../theme';
import { formatCount, formatInteger } from '../../../utils/formatNumber';
import { SheetLayout } from '../../SheetLayout';

const PAGE_SIZE = 50;

export function describeUnreadableRows(rows: readonly UnreadableRow[]): string {
  const suffix = rows.some(row => row.isPartial) ? ' in full' : '';
  return `${formatCount(rows.length, 'row')} can't be read${suffix}`;
}

export interface UnreadableRowsStepProps {
  rows: UnreadableRow[];
  onBack: () => void;
}

export function UnreadableRowsStep({ rows, onBack }: UnreadableRowsStepProps): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <SheetLayout
      title={describeUnreadableRows(rows)}
      action={null}
      footer={<Button label="Back" variant="secondary" onPress={onBack} />}
    >
      <AppText color={colors.textSecondary}>
        You can correct the file and import it again. Rows already in your log are skipped.
      </AppText>
      <RowGroup variant="inset">
        {rows.slice(0, shownCount).map(({ line, reason, isPartial }) => (
          <ListRow
            key={line}
            title={`Line ${line}`}
            subtitle={isPartial ? `${reason} The rest of the row is imported.` : reason}
          />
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
