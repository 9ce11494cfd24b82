import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import type { Finding } from '../../domain/insights/findings';
import { FACTOR_TEXT, getDeltaUnit, getMeasureLabel } from '../../domain/insights/findingText';
import { useSettings } from '../../hooks/contexts';
import { SheetLayout } from '../../sheets/SheetLayout';
import { FindingDetail } from './FindingDetail';
import { PairTable } from './PairTable';

export interface FindingSheetProps {
  finding: Finding;
}

/** Shows the pairs behind `finding`, as a scatter or as a table. */
export function FindingSheet({ finding }: FindingSheetProps): ReactElement {
  const unit = getDeltaUnit(finding, useSettings());
  const [isTableShown, setIsTableShown] = useState(false);
  const Content = isTableShown ? PairTable : FindingDetail;
  return (
    <SheetLayout
      title={`${FACTOR_TEXT[finding.factor].label} and ${getMeasureLabel(finding).toLowerCase()}`}
      isScrollable={!isTableShown}
      footer={
        <Button
          label={isTableShown ? 'Show the chart' : 'Show the weeks'}
          variant="secondary"
          onPress={() => setIsTableShown(!isTableShown)}
        />
      }
    >
      <Content finding={finding} unit={unit} />
    </SheetLayout>
  );
}
