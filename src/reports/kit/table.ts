import { calculateSum } from '../../lib/collections';
import { html, type Html } from './html';
import { collapseWhitespace, wrapText, type TextBox } from './textMetrics';

/** In CSS pixels. `styles.ts` uses the same values. */
export const TABLE_METRICS = { fontSize: 12, lineHeight: 16, rowPadding: 2, cellGap: 8, noteIndent: 12 };
const ROW_SPACING = 2 * TABLE_METRICS.rowPadding + 1;
const MIN_SPLIT_LINE_COUNT = 2;

export interface Column {
  /** A table whose columns have no titles has no header row. */
  title?: string;
  /** The column's share of the width, relative to the other columns. */
  weight: number;
  isRightAligned?: boolean;
}

/** `alert` is bold and underlined as well as colored, so that it shows in black and white. */
interface StyledCell {
  text: string;
  style?: 'strong' | 'muted' | 'alert';
}

/** `undefined` is a value that was not recorded. */
export type Cell = StyledCell | string | undefined;

export interface Row {
  /** Cells never split between pages, so text of unbounded length belongs in `note`. */
  cells: readonly Cell[];
  /** Spans the table below the cells. */
  note?: string;
}

export interface Table {
  columns: readonly Column[];
  width: number;
}

export const toStrongCell = (text: string): Cell => ({ text, style: 'strong' });
export const toMutedCell = (text: string): Cell => ({ text, style: 'muted' });
export const toAlertCell = (text: string): Cell => ({ text, style: 'alert' });

export function toStyledCell(cell: Cell): StyledCell {
  const { text, style } = typeof cell === 'object' ? cell : { text: cell ?? '', style: undefined };
  return { text: collapseWhitespace(text), style };
}

function getColumnShare(columns: readonly Column[], index: number): number {
  return (columns[index]?.weight ?? 0) / calculateSum(columns.map(({ weight }) => weight));
}

export function getCellBox({ columns, width }: Table, index: number, { style }: StyledCell): TextBox {
  return {
    width: width * getColumnShare(columns, index) - TABLE_METRICS.cellGap,
    fontSize: TABLE_METRICS.fontSize,
    isBold: style === 'strong' || style === 'alert',
  };
}

export function getNoteBox({ width }: Table): TextBox {
  return { width: width - TABLE_METRICS.noteIndent, fontSize: TABLE_METRICS.fontSize };
}

function wrapNote(table: Table, { note = '' }: Row): string[] {
  return wrapText(note.replace(/\r\n?|[\u2028\u2029]/g, '\n').trim(), getNoteBox(table));
}

function measureCells(table: Table, { cells }: Row): number {
  const lineCounts = cells
    .map(toStyledCell)
    .map((cell, index) => Math.max(1, wrapText(cell.text, getCellBox(table, index, cell)).length));
  return Math.max(0, ...lineCounts) * TABLE_METRICS.lineHeight + ROW_SPACING;
}

export function measureRow(table: Table, row: Row): number {
  return measureCells(table, row) + wrapNote(table, row).length * TABLE_METRICS.lineHeight;
}

function hasHeader({ columns }: Table): boolean {
  return columns.some(({ title }) => title !== undefined);
}

export function measureHeader(table: Table): number {
  const cells = table.columns.map(({ title = '' }): Cell => ({ text: title, style: 'strong' }));
  return hasHeader(table) ? measureCells(table, { cells }) : 0;
}

/** Splits the note of `row` so that the first part fits `maxHeight`. Returns `undefined` when too little fits. */
export function splitRow(table: Table, row: Row, maxHeight: number): [Row, Row] | undefined {
  const lines = wrapNote(table, row);
  const fittingCount = Math.floor((maxHeight - measureCells(table, row)) / TABLE_METRICS.lineHeight);
  const lineCount = Math.min(fittingCount, lines.length - MIN_SPLIT_LINE_COUNT);
  if (lineCount < MIN_SPLIT_LINE_COUNT) return undefined;
  return [
    { cells: row.cells, note: lines.slice(0, lineCount).join('') },
    { cells: [], note: lines.slice(lineCount).join('') },
  ];
}

function getAlignmentClass(column: Column | undefined): string {
  return column?.isRightAligned ? 'right' : 'left';
}

function renderRow(table: Table, row: Row): Html {
  const { columns } = table;
  const note = wrapNote(table, row).join('');
  const cells = row.cells
    .map(toStyledCell)
    .map(
      ({ text, style }, index) =>
        html`<td class="${getAlignmentClass(columns[index])} ${style}">${text}</td>`,
    );
  const noteCell = html`<td colspan="${columns.length}" class="${cells.length > 0 ? 'note' : 'paragraph'}">
    <span>${note}</span>
  </td>`;
  return html`<tbody>
    ${
      cells.length > 0 &&
      html`<tr>
        ${cells}
      </tr>`
    }${
      note !== '' &&
      html`<tr>
        ${noteCell}
      </tr>`
    }
  </tbody>`;
}

export function renderTable(table: Table, rows: readonly Row[]): Html {
  const { columns } = table;
  const widths = columns.map(
    (_, index) => html`<col style="width:${100 * getColumnShare(columns, index)}%" />`,
  );
  const titles = columns.map((column) => html`<th class="${getAlignmentClass(column)}">${column.title}</th>`);
  return html`<table>
    <colgroup>
      ${widths}
    </colgroup>
    ${
      hasHeader(table) &&
      html`<thead>
        <tr>
          ${titles}
        </tr>
      </thead>`
    }
    ${rows.map((row) => renderRow(table, row))}
  </table>`;
}
