import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';

import type { LocalizedText } from '@/domain/language';

export const MAX_CSV_BYTES = 2_000_000;

/** The encoding of a file without a byte order mark. Excel in Taiwan writes Big5, or UTF-8 with the mark. */
export type CsvEncoding = 'big5' | 'utf-8';

export interface CsvColumn {
  name: string;
  header: LocalizedText;
  /** Other headers that people give this column. */
  aliases?: string[];
  isRequired?: boolean;
  example: string;
}

export interface CsvFormat<Item> {
  columns: CsvColumn[];
  /** `getCell` returns the trimmed text of a column, or '' if the file lacks the column. */
  parseRow(getCell: (columnName: string) => string): { item: Item } | { problem: LocalizedText };
}

export interface CsvResult<Item> {
  /** Empty if there is any problem. */
  items: Item[];
  problems: LocalizedText[];
  /** The headers of columns that the format does not read. */
  ignoredHeaders: string[];
}

export function parseCsv<Item>(
  bytes: Uint8Array,
  encoding: CsvEncoding,
  format: CsvFormat<Item>,
): CsvResult<Item> {
  const refuse = (problem: LocalizedText) => ({ items: [], problems: [problem], ignoredHeaders: [] });
  if (bytes.length > MAX_CSV_BYTES)
    return refuse({ 'zh-TW': '檔案不能超過 2 MB。', en: 'The file exceeds 2 MB.' });
  const text = legacyHookDecode(bytes, encoding);
  if (/[\uFFFD\0]/.test(text)) {
    return refuse({
      'zh-TW': `這個檔案不是 ${encoding.toUpperCase()} 編碼，請改選另一個檔案來源，或另存成「CSV UTF-8」。`,
      en: `The file is not encoded as ${encoding.toUpperCase()}. Choose the other source, or save it as "CSV UTF-8".`,
    });
  }

  // Excel's rows end in CRLF while a cell's lines end in LF, and Papa expects one kind of line break.
  const { data: rows, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimitersToGuess: [',', '\t', ';'],
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    return refuse(
      locateProblem(quoteError.row ?? 0, { 'zh-TW': '引號沒有成對。', en: 'A quotation mark is unpaired.' }),
    );
  }

  const missingColumnsByRow = rows.map((row) =>
    format.columns.filter((column) => column.isRequired && findColumnIndex(row, column) < 0),
  );
  const headerIndex = missingColumnsByRow.findIndex((columns) => columns.length === 0);
  const headerRow = rows[headerIndex];
  if (headerRow) return parseRows(rows, headerIndex, headerRow, format);

  // The row that lacks the fewest columns is the one that was meant as the header.
  const [missingColumns] = missingColumnsByRow.sort((left, right) => left.length - right.length);
  if (!missingColumns) return refuse({ 'zh-TW': '這個檔案是空的。', en: 'The file is empty.' });
  return refuse({
    'zh-TW': `標題列缺少這些欄位：${missingColumns.map(({ header }) => header['zh-TW']).join('、')}。`,
    en: `The header row lacks these columns: ${missingColumns.map(({ header }) => header.en).join(', ')}.`,
  });
}

function parseRows<Item>(
  rows: string[][],
  headerIndex: number,
  headerRow: string[],
  format: CsvFormat<Item>,
): CsvResult<Item> {
  const columnIndexes = new Map(
    format.columns.map((column) => [column.name, findColumnIndex(headerRow, column)]),
  );
  const items: Item[] = [];
  const problems: LocalizedText[] = [];

  rows.forEach((row, rowIndex) => {
    if (rowIndex <= headerIndex || isBlank(row)) return;
    const getCell = (columnName: string) => cleanCell(row[columnIndexes.get(columnName) ?? -1] ?? '');
    const emptyColumn = format.columns.find(({ name, isRequired }) => isRequired && getCell(name) === '');
    const result = format.parseRow(getCell);
    if (!isBlank(row.slice(headerRow.length))) {
      problems.push(
        locateProblem(rowIndex, {
          'zh-TW': '欄位比標題列多。',
          en: 'It has more cells than the header row.',
        }),
      );
    } else if (emptyColumn) {
      const { header } = emptyColumn;
      problems.push(
        locateProblem(rowIndex, {
          'zh-TW': `「${header['zh-TW']}」是空的。`,
          en: `"${header.en}" is empty.`,
        }),
      );
    } else if ('problem' in result) problems.push(locateProblem(rowIndex, result.problem));
    else items.push(result.item);
  });

  if (items.length + problems.length === 0)
    problems.push({ 'zh-TW': '標題列下面沒有資料。', en: 'No row follows the header row.' });
  const readIndexes = new Set(columnIndexes.values());
  const ignoredHeaders = headerRow.filter((header, index) => header.trim() !== '' && !readIndexes.has(index));
  return { items: problems.length > 0 ? [] : items, problems, ignoredHeaders };
}

/** Returns `text` without case, character width, spaces or punctuation. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.()-]/g, '');
}

function findColumnIndex(row: string[], { header, aliases = [] }: CsvColumn): number {
  const labels = [header['zh-TW'], header.en, ...aliases].map(normalizeLabel);
  return row.findIndex((cell) => labels.includes(normalizeLabel(cell)));
}

/** Text copied from a web page has no-break spaces, at which a line would not wrap. */
function cleanCell(cell: string): string {
  return cell.replaceAll('\u00A0', ' ').trim();
}

function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function locateProblem(rowIndex: number, problem: LocalizedText): LocalizedText {
  return { 'zh-TW': `第 ${rowIndex + 1} 列：${problem['zh-TW']}`, en: `Row ${rowIndex + 1}: ${problem.en}` };
}
