import { t } from '../../i18n';
import { processSlices, splitIntoSlices } from '../../lib/slices';
import type { Html } from './html';
import {
  HEADING_HEIGHT,
  renderSection,
  type FigureSection,
  type PagedTableSection,
  type Section,
} from './section';
import { measureHeader, measureRow, renderTable, splitRow, type Row } from './table';
import type { TaskOptions } from './task';

/** The area of a page between its header and its footer, in CSS pixels. */
export interface ContentArea {
  width: number;
  height: number;
}

/** A table starts on a new page unless this much room is left, so that a heading never has one lone row. */
const MIN_TABLE_START_HEIGHT = 130;

class PageWriter {
  readonly pages: Html[][] = [];
  remainingHeight = 0;

  constructor(readonly area: ContentArea) {}

  startPage(): void {
    this.pages.push([]);
    this.remainingHeight = this.area.height;
  }

  append(content: Html, height: number): void {
    this.pages.at(-1)?.push(content);
    this.remainingHeight -= height;
  }
}

/** Returns the calls that write `section`, one for each row. They must run in order. */
function listTableSteps(writer: PageWriter, section: PagedTableSection): (() => void)[] {
  const table = { columns: section.columns, width: writer.area.width };
  const headerHeight = HEADING_HEIGHT + measureHeader(table);
  let title = section.title;
  let pageRows: Row[] = [];
  let height = headerHeight;

  function flushRows(): void {
    if (pageRows.length === 0) return;
    writer.append(renderSection({ ...section, title }, renderTable(table, pageRows)), height);
    title = t('reports.pdf.continued', { title: section.title });
    pageRows = [];
    height = headerHeight;
  }

  function writeRow(row: Row): void {
    const rowHeight = measureRow(table, row);
    const availableHeight = writer.remainingHeight - height;
    const parts = rowHeight > availableHeight ? splitRow(table, row, availableHeight) : undefined;
    const isPageEmpty = pageRows.length === 0 && writer.remainingHeight === writer.area.height;
    if (rowHeight <= availableHeight || (isPageEmpty && !parts)) {
      pageRows.push(row);
      height += rowHeight;
      return;
    }
    if (parts) pageRows.push(parts[0]);
    flushRows();
    writer.startPage();
    writeRow(parts ? parts[1] : row);
  }

  function startTable(): void {
    if (section.rows.length > 1 && writer.remainingHeight < MIN_TABLE_START_HEIGHT) writer.startPage();
  }

  const rowSteps = section.rows.map((row) => () => writeRow(typeof row === 'function' ? row() : row));
  return [startTable, ...rowSteps, flushRows];
}

function writeFigure(writer: PageWriter, section: FigureSection): void {
  const height = HEADING_HEIGHT + section.figure.height;
  if (height > writer.remainingHeight) writer.startPage();
  writer.append(renderSection(section, section.figure.content), height);
}

/** Returns the content of each page. A table that continues repeats its heading and its header row. */
export async function paginateSections(
  sections: readonly Section[],
  area: ContentArea,
  task: TaskOptions,
): Promise<Html[][]> {
  const writer = new PageWriter(area);
  const steps = sections.flatMap((section) =>
    'figure' in section ? [() => writeFigure(writer, section)] : listTableSteps(writer, section),
  );
  await processSlices(splitIntoSlices(steps), (slice) => slice.forEach((runStep) => runStep()), task);
  return writer.pages;
}
