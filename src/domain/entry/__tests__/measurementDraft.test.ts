import fc from 'fast-check';
import { buildMeasurement } from '../../../../test/builders';
import { describeMeasureLimits, getMeasureUnit, MEASURES } from '../../measures';
import { formatMeasureTexts, parseMeasureTexts } from '../measurementDraft';

const METRIC = { weightUnit: 'kg', lengthUnit: 'cm' };
const IMPERIAL = { weightUnit: 'lb', lengthUnit: 'in' };
const BLANK = { weightKg: '', waistCm: '', bodyFatPct: '' };

test.each(['93,5', '93.5', ' 93.5 '])('"%s" is 93.5 kg', weightKg => {
  expect(parseMeasureTexts({ ...BLANK, weightKg }, METRIC).values.weightKg).toBe(93.5);
});

test.each(['8.2.4', '1e2', '0x50', '-80', 'eighty'])('"%s" is not a number', weightKg => {
  const { errors } = parseMeasureTexts({ ...BLANK, weightKg }, METRIC);

  expect(errors).toMatchObject([{ message: 'Weight must be a number.' }]);
});

test('a range message uses the unit of the field', () => {
  const { errors } = parseMeasureTexts({ ...BLANK, weightKg: '800' }, IMPERIAL);

  expect(errors).toMatchObject([{ message: 'Weight must be between 55.2 and 771.6 lb.' }]);
});

describe.each([METRIC, IMPERIAL])('in $weightUnit and $lengthUnit', units => {
  test.each(MEASURES)('both limits that the %s message quotes are accepted', measure => {
    const message = describeMeasureLimits(measure, getMeasureUnit(measure, units));
    const [, min, max] = message.match(/between (\S+) and (\S+)/);

    expect(parseMeasureTexts({ ...BLANK, [measure]: min }, units).errors).toEqual([]);
    expect(parseMeasureTexts({ ...BLANK, [measure]: max }, units).errors).toEqual([]);
  });

  test('any weight with two decimals reads back as typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5600, max: 35000 }), hundredths => {
        const { values } = parseMeasureTexts({ ...BLANK, weightKg: `${hundredths / 100}` }, units);

        const texts = formatMeasureTexts(buildMeasurement(values), units);

        expect(Number(texts.weightKg)).toBe(hundredths / 100);
      }),
    );
  });

  test('an untouched field keeps its stored value exactly', () => {
    fc.assert(
      fc.property(fc.double({ min: 25, max: 350, noNaN: true }), weightKg => {
        const stored = buildMeasurement({ weightKg });

        const { values } = parseMeasureTexts(formatMeasureTexts(stored, units), units, stored);

        expect(values.weightKg).toBe(weightKg);
      }),
    );
  });
});
