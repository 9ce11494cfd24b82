import { joinDetails } from '../entry/describeEntry';
import { COLLECTION_FIELDS, getMappedColumn, type Field, type Mapping } from './mapping';
import { parseQuantity, UNITS, type UnitName } from './quantities';
import { DATE_ORDER_LABELS } from './questions';
import { getColumnLabel, quoteCell, type Column, type Table } from './table';

/** The preview lists these only when they have a column. */
const OPTIONAL_FIELDS: Field[] = ['endTime', 'note', 'person'];

export function listPreviewFields({ collection, columnIndexes }: Mapping): Field[] {
  const hasEndTime = columnIndexes.endTime !== undefined;
  return COLLECTION_FIELDS[collection].filter(
    field =>
      columnIndexes[field] !== undefined ||
      !(OPTIONAL_FIELDS.includes(field) || (field === 'duration' && hasEndTime)),
  );
}

function getUnit(mapping: Mapping, field: Field, column: Column): UnitName | undefined {
  return parseQuantity(column.samples[0] ?? '')?.unit ?? mapping.units[field];
}

function describeReading(mapping: Mapping, field: Field, column: Column): string | undefined {
  const unit = getUnit(mapping, field, column);
  switch (field) {
    case 'date':
      return mapping.dateOrder && DATE_ORDER_LABELS[mapping.dateOrder].toLowerCase();
    case 'person':
      return mapping.person;
    case 'bodyFatPct':
      return unit && UNITS[unit].dimension === 'mass' ? `${unit} to %` : undefined;
    case 'weightKg':
    case 'waistCm':
      return unit;
    default:
      return mapping.units[field];
  }
}

/** Returns the column of `field` and how it is read, such as `“Date” · day first`, or null. */
export function describeField(table: Table, mapping: Mapping, field: Field): string | null {
  const column = getMappedColumn(table, mapping, field);
  if (column === undefined) {
    return null;
  }
  const [sample] = column.header === '' ? column.samples : [];
  return joinDetails([
    getColumnLabel(column),
    sample !== undefined && quoteCell(sample),
    describeReading(mapping, field, column) ?? null,
  ]);
}
