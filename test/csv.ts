/** Runs the CSV import without its screens. */
import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { CsvCollection, Mapping } from '../src/domain/csv/mapping';
import { planImport } from '../src/domain/csv/planImport';
import { proposeMapping } from '../src/domain/csv/proposeMapping';
import { isOpen } from '../src/domain/csv/questions';
import { readTable } from '../src/domain/csv/readTable';
import { createEmptyRecordSet, DEFAULT_SETTINGS, type RecordSet } from '../src/domain/records';
import { TODAY } from './builders';

const CSV_FIXTURE_DIRECTORY = join(__dirname, 'fixtures', 'csv');

export const CSV_FIXTURE_NAMES = readdirSync(CSV_FIXTURE_DIRECTORY).map(path => parse(path).name);

export function readCsvFixture(name: string) {
  return readFileSync(join(CSV_FIXTURE_DIRECTORY, `${name}.csv`), 'utf8');
}

interface ImportOptions {
  /** The labels of the answers to give, in the order of the questions. */
  answers?: string[];
  /** Answers each question beyond `answers` with its first answer. */
  answersRemaining?: boolean;
  collection?: CsvCollection;
  /** Corrects the proposed mapping. */
  mapping?: Partial<Mapping>;
  stored?: Partial<RecordSet>;
}

/** Returns the new records, the rest of the preview, and the title of each question asked. */
export async function importCsv(text: string, options: ImportOptions = {}) {
  const table = await readTable(text);
  const stored = { ...createEmptyRecordSet(), ...options.stored };
  const context = { table, now: new Date(), today: TODAY, displayUnits: DEFAULT_SETTINGS };
  const questionTitles: string[] = [];
  let mapping = { ...proposeMapping(table, options.collection), ...options.mapping };

  while (true) {
    const { questions, preview } = await planImport({ ...context, mapping }, stored);
    const question = mapping.isConfirmed ? questions.find(isOpen) : undefined;
    const label = options.answers?.[questionTitles.length];
    const answer = question?.answers.find(candidate =>
      label === undefined ? options.answersRemaining : candidate.label === label,
    );
    if (question !== undefined) {
      questionTitles.push(question.title);
    }
    if (answer === undefined) {
      return { ...preview, ...preview?.newRecords, mapping, questionTitles };
    }
    mapping = { ...mapping, ...answer.patch };
  }
}
