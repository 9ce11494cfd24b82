/**
 * What a header means. A header matches only when all of it, less its unit, is a listed name, so
 * "Goal weight" and "Subcutaneous fat" match nothing.
 */
import { parseUnit, UNITS, type UnitName } from './quantities';

/** Comma-separated names. Letter case, spaces and punctuation are ignored. */
const COLUMN_NAMES = {
  date: `date, full date, date time, day, start date, start time, start, measurement date,
    date of measurement, measured at, workout date, datum, tag, fecha, data, dato, jour, päivä,
    tarih, дата, 日付, 日期, 날짜`,
  time: `time, timestamp, time of measurement, measurement time, zeit, messzeit, zeitpunkt, heure,
    hora, ora, tijd, tid, czas, время, 日時, 时间`,
  year: 'year, jahr, année, año',
  month: 'month, monat, mois, mes',
  endTime: 'end time, end date, end, finish time, workout end, ende, fin',
  duration: 'duration, workout duration, dauer, durée, duración, durata, duração, duur',

  bodyWeight: `body weight, bw, body mass, scale weight, actual weight, morning weight,
    daily weight, weigh, weight/body mass, körpergewicht, koerpergewicht, poids corporel,
    peso corporal, lichaamsgewicht, kroppsvikt, 体重, 體重, 체중`,
  /** Body weight or a lifted load, depending on the other columns. */
  weight: 'weight, wt, gewicht, poids, peso, vikt, vekt, vægt, paino, waga, hmotnost, вес',
  waist: `waist, waist circumference, waist size, waistline, taille, taillenumfang, tour de taille,
    cintura, girovita, vita, midja, talia, vyötärö, талия, ウエスト, 腰围`,
  bodyFat: `body fat, bf, pbf, fat rate, fat ratio, body fat rate, body fat ratio, kfa, körperfett,
    koerperfett, körperfettanteil, fettanteil, graisse corporelle, taux de graisse, grasa corporal,
    grasso corporeo, gordura corporal, lichaamsvet, vetpercentage, kroppsfett, 体脂肪率, 体脂率`,
  /** Body fat or dietary fat, depending on the other columns. */
  fat: 'fat, fett, gras, graisse, grasa, grasso, gordura, vet, жир',
  fatMass: `fat mass, body fat mass, fettmasse, körperfettmasse, masse grasse, masa grasa,
    massa grassa, massa gorda, vetmassa, 体脂肪量`,
  fatTrend: 'body fat trend',
  carbohydrates: 'carbs, carb, carbohydrates, kohlenhydrate, glucides, carbohidratos, carboidrati',
  protein: 'protein, proteins, eiweiß, eiweiss, protéines, proteínas, proteine',

  exercise: `exercise, exercise name, exercise title, lift, movement, übung, name der übung,
    exercice, nom de l'exercice, ejercicio, nombre del ejercicio, esercizio, exercício, oefening`,
  repetitions: `reps, rep, repetitions, sets, set, set order, set index, wiederholungen, wiederh,
    wdh, répétitions, réps, repeticiones, ripetizioni, repetições, herhalingen`,
  workoutName: `workout name, title, routine, nom de l'entraînement,
    nombre del entrenamiento`,
  mood: 'mood, mood score, stimmung, humeur, ánimo, estado de ánimo, umore, humor',

  note: `note, notes, comment, comments, remark, remarks, log, memo, notiz, notizen, kommentar,
    kommentare, bemerkung, commentaire, commentaires, nota, notas, comentarios, commenti,
    opmerkingen, measurement notes`,
  person: `person, family members, family member, member, user, user name, user id, profile, name,
    nickname, who, athlete, client, benutzer, familienmitglieder, nom, utilisateur, nombre, usuario`,
  measureName: 'measurement, measurement type, measurement name, measure, metric, type',
  value: 'value, amount, quantity, wert, valeur, valor',
  unit: 'unit, units, weight unit, waist unit, einheit, unité, unidad',
};

export type ColumnRole = keyof typeof COLUMN_NAMES;

export interface HeaderMeaning {
  role: ColumnRole | null;
  unit: UnitName | null;
}

const APPLE_HEALTH_PREFIX_PATTERN = /^HKQuantityTypeIdentifier/i;
const INCH_SIGN_PATTERN = /\(["”″]\)/;
/** A file saved as Windows-1252 decodes each accented letter to U+FFFD, so both are ignored. */
const ACCENTED_LETTER_PATTERN = /[\u00C0-\u024F\uFFFD]/g;
/** A percent sign, or a run of digits and Latin, Cyrillic or CJK letters. */
const WORD_PATTERN = /%|[a-z\d\u0400-\u04FF\u3040-\uD7A3]+/g;

function splitWords(text: string): string[] {
  const spacedText = text
    .replace(APPLE_HEALTH_PREFIX_PATTERN, '')
    .replace(INCH_SIGN_PATTERN, ' in')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return spacedText.toLowerCase().replace(ACCENTED_LETTER_PATTERN, '').match(WORD_PATTERN) ?? [];
}

const ROLES_BY_NAME = new Map(
  (Object.keys(COLUMN_NAMES) as ColumnRole[]).flatMap(role =>
    COLUMN_NAMES[role].split(',').map(name => [splitWords(name).join(''), role] as const),
  ),
);

/** Returns null when there is no unit or several, as in "Weight (kg/lb)". */
function selectUnit(units: UnitName[]): UnitName | null {
  // In "Weight in kg", "in" is a preposition.
  const [unit, ...others] = units.length > 1 ? units.filter(other => other !== 'in') : units;
  return unit !== undefined && others.every(other => other === unit) ? unit : null;
}

export function parseHeader(header: string): HeaderMeaning {
  const words = splitWords(header);
  const name = words.filter(word => parseUnit(word) === null).join('');
  const units = words.flatMap(word => parseUnit(word) ?? []);
  const role = ROLES_BY_NAME.get(name) ?? null;
  // Only a duration has a time unit. In "Min weight", "min" is part of the name.
  const isMisread = role !== 'duration' && units.some(unit => UNITS[unit].dimension === 'time');
  return { role: isMisread ? null : role, unit: selectUnit(units) };
}
