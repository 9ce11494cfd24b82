import { groups, mean } from 'd3-array';
import * as v from 'valibot';
import type { Mood, Rating, RecordFields } from '../records';
import { RATINGS, ratingSchema } from '../schemas';
import { convertRows, RowError, type Conversion } from './convertRows';
import { joinNotes, readNote } from './noteCells';
import { readCell, readDate, type ImportContext } from './readFields';
import { listDistinctCells, quoteCell, type Row, type Table } from './table';

type MoodFields = RecordFields<Mood>;

const DAYLIO_SCORES: [string, Rating][] = [
  ['awful', 1],
  ['bad', 2],
  ['meh', 3],
  ['good', 4],
  ['rad', 5],
];

export function listMoodLabels(table: Table, index: number | undefined): string[] {
  return listDistinctCells(table.rows, index).filter(Boolean);
}

/** Returns the scores that need no question, by lower-case label. */
export function getKnownScores(labels: readonly string[]): Map<string, Rating> {
  // One number outside 1 to 5 shows that all the numbers are on another scale.
  const numbers = labels.filter(label => /^-?\d/.test(label)).map(Number);
  const isFivePointScale = numbers.every(number => v.is(ratingSchema, number));
  const numericScores = RATINGS.map((rating): [string, Rating] => [String(rating), rating]);
  return new Map([...DAYLIO_SCORES, ...(isFivePointScale ? numericScores : [])]);
}

/** The log holds one mood a day: the rounded mean of that day's entries, with all their notes. */
function mergeDays(entries: readonly MoodFields[]): MoodFields[] {
  return groups(entries, entry => entry.date).map(([date, dayEntries]) => ({
    date,
    score: v.parse(ratingSchema, Math.round(Number(mean(dayEntries, entry => entry.score)))),
    stress: null,
    note: joinNotes(dayEntries.map(entry => entry.note)),
  }));
}

export async function convertMoods(context: ImportContext): Promise<Conversion<MoodFields>> {
  const { table, mapping, onProgress } = context;
  const knownScores = getKnownScores(listMoodLabels(table, mapping.columnIndexes.mood));
  const scores = new Map([...knownScores, ...Object.entries(mapping.moodScores)]);

  function convertRow(row: Row): MoodFields | null {
    const label = readCell(row, 'mood', context);
    const score = scores.get(label.toLowerCase());
    if (label === '' || score === null) {
      return null;
    }
    if (score === undefined) {
      throw new RowError(`${quoteCell(label)} has no score.`);
    }
    return { date: readDate(row, context).date, score, stress: null, note: readNote(row, context) };
  }

  const { results, unreadableRows } = await convertRows(table.rows, convertRow, onProgress);
  return { results: mergeDays(results), unreadableRows };
}
