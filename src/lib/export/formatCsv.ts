import Papa from 'papaparse';

/** Without it, Excel reads the file in a legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** A nested field becomes a column such as `surface.road`, and a list becomes JSON in one cell. */
function flattenFields(record: object, prefix = ''): [string, unknown][] {
  return Object.entries(record).flatMap(([key, value]: [string, unknown]): [string, unknown][] => {
    if (Array.isArray(value)) return [[prefix + key, JSON.stringify(value)]];
    if (typeof value === 'object' && value !== null) return flattenFields(value, `${prefix}${key}.`);
    return [[prefix + key, value]];
  });
}

/** One row for each record, and one column for each field that any record has. */
export function formatCsv(records: object[]): string {
  const rows = records.map((record) => Object.fromEntries(flattenFields(record)));
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  return BYTE_ORDER_MARK + Papa.unparse(rows, { columns, escapeFormulae: FORMULA_PATTERN });
}
