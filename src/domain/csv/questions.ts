/** What a file can leave open. A question without a selected answer blocks the import. */
import { formatDate } from '../../utils/formatDate';
import { MOOD_LABELS } from '../labels';
import { RATINGS } from '../schemas';
import { getKnownScores, listMoodLabels } from './convertMoods';
import { parseDateCell, type DateOrder } from './dateCells';
import type { DateOrderEvidence } from './dateOrder';
import {
  COLLECTION_FIELDS,
  FIELD_LABELS,
  getMappedColumn,
  isQuantityField,
  type Field,
  type Mapping,
  type QuantityField,
} from './mapping';
import { parseQuantity, type UnitName } from './quantities';
import { findRowUnit } from './readFields';
import {
  getCell,
  getColumnLabel,
  listDistinctCells,
  quoteCell,
  type Row,
  type Table,
} from './table';

export interface Answer {
  label: string;
  detail?: string;
  isSelected: boolean;
  /** What this answer changes in the mapping. */
  patch: Partial<Mapping>;
}

export interface Question {
  field: Field;
  title: string;
  message: string;
  answers: Answer[];
}

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

const UNIT_LABELS: Record<UnitName, string> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  st: 'Stones',
  g: 'Grams',
  cm: 'Centimetres',
  in: 'Inches',
  '%': 'Percent',
  min: 'Minutes',
  s: 'Seconds',
  h: 'Hours',
};

const OFFERED_UNITS: Record<QuantityField, UnitName[]> = {
  weightKg: ['kg', 'lb', 'st'],
  waistCm: ['cm', 'in'],
  bodyFatPct: ['%', 'kg', 'lb'],
  duration: ['min', 's', 'h'],
};

/** Bounds the people and the mood labels that are asked about. */
const MAX_VALUE_COUNT = 50;

function askPerson(table: Table, mapping: Mapping): Question[] {
  const people = listDistinctCells(table.rows, mapping.columnIndexes.person);
  if (people.filter(Boolean).length < 2) {
    return [];
  }
  const answers = people.slice(0, MAX_VALUE_COUNT).map(person => ({
    label: person || 'No name',
    isSelected: person === mapping.person,
    patch: { person },
  }));
  const message = 'This file holds more than one person. Only your rows are imported.';
  return [{ field: 'person', title: 'Which person are you?', message, answers }];
}

function askDateOrder(evidence: DateOrderEvidence | null, mapping: Mapping): Question[] {
  if (evidence === null) {
    return [];
  }
  const answers = evidence.orders.map(dateOrder => {
    const date = parseDateCell(evidence.example, dateOrder)?.date;
    return {
      label: DATE_ORDER_LABELS[dateOrder],
      detail: date && formatDate(date, 'dayMonthYear'),
      isSelected: dateOrder === mapping.dateOrder,
      patch: { dateOrder },
    };
  });
  const title = `Which date is ${quoteCell(evidence.example)}?`;
  return [{ field: 'date', title, message: 'Every date in the file is read that way.', answers }];
}

function isBareNumber(cell: string): boolean {
  const quantity = parseQuantity(cell);
  return quantity?.unit === null && quantity.amount > 0;
}

function askUnit(table: Table, mapping: Mapping, field: QuantityField): Question[] {
  const column = getMappedColumn(table, mapping, field);
  const bareNumbers = new Set(listDistinctCells(table.rows, column?.index).filter(isBareNumber));
  const hasBareNumber = (row: Row): boolean =>
    bareNumbers.has(getCell(row, column?.index)) && !findRowUnit(table, row, field);
  const exampleRow = column && table.rows.find(hasBareNumber);
  if (!exampleRow) {
    return [];
  }
  const example = getCell(exampleRow, column.index);
  const selectedUnit = mapping.units[field];
  const units = new Set(OFFERED_UNITS[field].concat(selectedUnit ?? []));
  const answers = Array.from(units, unit => ({
    label: UNIT_LABELS[unit],
    detail: `${example} ${unit}`,
    isSelected: unit === selectedUnit,
    patch: { units: { ...mapping.units, [field]: unit } },
  }));
  const title = `Which unit is the ${FIELD_LABELS[field].toLowerCase()} in?`;
  const message = `${getColumnLabel(column)} holds numbers without a unit, such as ${example}.`;
  return [{ field, title, message, answers }];
}

function askMoodScores(table: Table, mapping: Mapping): Question[] {
  const labels = listMoodLabels(table, mapping.columnIndexes.mood);
  const knownScores = getKnownScores(labels);
  const labelsByKey = new Map(labels.map(label => [label.toLowerCase(), label]));
  const unknownEntries = Array.from(labelsByKey).filter(([key]) => !knownScores.has(key));
  return unknownEntries.slice(0, MAX_VALUE_COUNT).map(([key, label]) => ({
    field: 'mood',
    title: `Which score is ${quoteCell(label)}?`,
    message: 'Beltline scores a mood from 1 to 5.',
    answers: [...RATINGS, null].map(score => ({
      label: score === null ? 'Leave these rows out' : `${score} · ${MOOD_LABELS[score]}`,
      isSelected: score === mapping.moodScores[key],
      patch: { moodScores: { ...mapping.moodScores, [key]: score } },
    })),
  }));
}

/** Returns every question that applies to the mapped columns, answered or not. */
export function listQuestions(
  table: Table,
  mapping: Mapping,
  dateEvidence: DateOrderEvidence | null,
): Question[] {
  const quantityFields = COLLECTION_FIELDS[mapping.collection].filter(isQuantityField);
  return [
    ...askPerson(table, mapping),
    ...askDateOrder(dateEvidence, mapping),
    ...quantityFields.flatMap(field => askUnit(table, mapping, field)),
    ...askMoodScores(table, mapping),
  ];
}

export function isOpen(question: Question): boolean {
  return !question.answers.some(answer => answer.isSelected);
}
