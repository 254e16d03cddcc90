import { getRatingValues } from '@rankshape/core';
import Papa from 'papaparse';
import type { TextFile } from '../services/fileService';
import { getText } from '../translations/getText';
import type { ExportResults } from './exportResults';
import { buildFileName } from './fileName';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses full-width signs and text that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;
/** Text such as "007", "3/4" or "1e5", which a spreadsheet rewrites. A plain integer is displayed unchanged. */
const NUMERIC_PATTERN = /^(?![1-9]\d{0,10}$)[.(]?\d[\d .,:/%eE+)-]*$/;
/** Papa Parse prefixes a matching string with an apostrophe, and leaves numbers alone. */
const ESCAPE_PATTERN = new RegExp(`${FORMULA_PATTERN.source}|${NUMERIC_PATTERN.source}`);

/** Returns one row per participant in rank order. A missing rank, score, tier or rating is an empty cell. */
export function buildCsvFile(results: ExportResults): TextFile {
  const { categories, entries, source } = results;
  const header = [
    getText('export.csv.rank'),
    getText('export.csv.name'),
    getText(`export.csv.score.${source}`),
    getText('export.csv.tier'),
    ...categories.map((category) => category.name),
  ];
  const rows = entries.map(({ rank, participant, score, tier }) => [
    rank,
    participant.name,
    score,
    tier,
    ...getRatingValues(categories, participant.ratings),
  ]);
  return {
    name: buildFileName(results, 'csv'),
    mimeType: 'text/csv',
    content: BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: ESCAPE_PATTERN }),
  };
}
