import type { Options } from 'csv-stringify/sync';
import type { Locale } from '../../../domain/words/locale';

/** These write a decimal point, and still separate cells with a semicolon. */
const SEMICOLON_REGIONS = ['CH', 'LI'];

/** A spreadsheet goes by its computer's region, whatever language that speaks. */
export function csvDialectOf({ language, region }: Locale): Options {
  const regional = new Intl.Locale(region ? `und-${region}` : language).maximize();
  const tag = `${regional.language}-${regional.region}`;
  const hasDecimalComma = new Intl.NumberFormat(tag, { numberingSystem: 'latn' })
    .format(0.5)
    .includes(',');
  return {
    delimiter: hasDecimalComma || SEMICOLON_REGIONS.includes(regional.region ?? '') ? ';' : ',',
    cast: {
      // A number's minus sign starts no formula.
      number: (number) => ({
        value: String(number).replace('.', hasDecimalComma ? ',' : '.'),
        escape_formulas: false,
      }),
    },
  };
}
