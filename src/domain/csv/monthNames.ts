const MONTH_NAMES_BY_LANGUAGE = [
  'january february march april may june july august september october november december',
  'januar februar märz/mrz april mai juni juli august september oktober november dezember',
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  'januari februari maart/mrt april mei juni juli augustus september oktober november december',
  'januari februari mars/marts april maj juni juli augusti september oktober november desember',
  'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
  'января февраля марта апреля мая/май июня июля августа сентября октября ноября декабря',
];

const MIN_ABBREVIATION_LENGTH = 3;

function listAbbreviations(name: string): string[] {
  const prefixes = Array.from(name, (_, index) => name.slice(0, index + 1));
  return prefixes.slice(MIN_ABBREVIATION_LENGTH - 1);
}

/** Maps each lower-case month name and abbreviation to its number, from 1 to 12. */
export const MONTHS_BY_NAME = new Map(
  MONTH_NAMES_BY_LANGUAGE.flatMap(language =>
    language.split(' ').flatMap((names, index) =>
      names
        .split('/')
        .flatMap(listAbbreviations)
        .map(name => [name, index + 1] as const),
    ),
  ),
);
