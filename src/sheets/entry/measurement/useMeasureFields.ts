import { useState } from 'react';
import {
  formatMeasureTexts,
  parseMeasureTexts,
  type MeasureError,
  type MeasureTexts,
  type MeasureValues,
} from '../../../domain/entry/measurementDraft';
import { MEASURES, type Measure } from '../../../domain/measures';
import type { Measurement } from '../../../domain/records';
import { useSettings } from '../../../hooks/contexts';

export interface MeasureFields {
  texts: MeasureTexts;
  hasChanges: boolean;
  activeMeasure: Measure;
  /** The errors to show now. A number that is still being typed is not reported. */
  errors: MeasureError[];
  setActiveMeasure: (measure: Measure) => void;
  activateNextMeasure: () => void;
  editText: (measure: Measure, edit: (text: string) => string) => void;
  /** Returns the metric values, or null after making every error visible. */
  validateValues: () => MeasureValues | null;
}

const EMPTY_ERROR: MeasureError = {
  measure: 'weightKg',
  message: 'Enter a weight, waist or body fat.',
  isIncomplete: true,
};

/** The state of the weight, waist and body fat fields. */
export function useMeasureFields(stored?: Measurement): MeasureFields {
  const units = useSettings();
  const storedTexts = formatMeasureTexts(stored, units);
  const [texts, setTexts] = useState(storedTexts);
  const [activeMeasure, setActiveMeasure] = useState<Measure>('weightKg');
  const [isSaveRejected, setIsSaveRejected] = useState(false);

  const { values, errors } = parseMeasureTexts(texts, units, stored);
  const isEmpty = MEASURES.every(measure => texts[measure].trim() === '');
  const blockingErrors = isEmpty ? [EMPTY_ERROR] : errors;

  return {
    texts,
    hasChanges: MEASURES.some(measure => texts[measure] !== storedTexts[measure]),
    activeMeasure,
    errors: isSaveRejected
      ? blockingErrors
      : errors.filter(error => !error.isIncomplete || error.measure !== activeMeasure),
    setActiveMeasure,
    activateNextMeasure: () =>
      setActiveMeasure(MEASURES[MEASURES.indexOf(activeMeasure) + 1] ?? MEASURES[0]),
    editText: (measure, edit) => {
      setTexts(current => ({ ...current, [measure]: edit(current[measure]) }));
      setIsSaveRejected(false);
    },
    validateValues: () => {
      const [firstError] = blockingErrors;
      if (firstError === undefined) {
        return values;
      }
      setIsSaveRejected(true);
      setActiveMeasure(firstError.measure);
      return null;
    },
  };
}
