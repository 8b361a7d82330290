import { t } from '../../i18n';
import { calculateSum } from '../../lib/collections';
import { formatNumber } from '../../lib/formatNumbers';
import { html, type Html } from './html';
import type { ContentArea } from './paginate';
import {
  fillEmptySection,
  HEADING_HEIGHT,
  renderSection,
  type ReportTone,
  type TableSection,
} from './section';
import {
  getCellBox,
  getNoteBox,
  measureHeader,
  measureRow,
  renderTable,
  TABLE_METRICS,
  toStyledCell,
  type Row,
  type Table,
} from './table';
import { collapseWhitespace, truncateText } from './textMetrics';

/** In CSS pixels. `styles.ts` uses the same values. */
export const OVERVIEW_METRICS = { tileHeight: 96, tileMargin: 12, panelGap: 24 };
const MAX_CELL_LINE_COUNT = 2;
const MAX_NOTE_LINE_COUNT = 3;
const OMISSION_HEIGHT = TABLE_METRICS.lineHeight + TABLE_METRICS.rowPadding;

/** A headline figure. Its text is the app's own and has a bounded length. */
export interface Tile {
  title: string;
  /** `danger` also emphasizes the last detail, which must name the cause. */
  tone: ReportTone;
  /** `undefined` reads "Not recorded". */
  value: string | undefined;
  unit?: string;
  /** At most two short lines. */
  details: readonly (string | undefined)[];
}

export interface Overview {
  tiles: readonly Tile[];
  /** Each band holds one panel, or two side by side. */
  bands: readonly (readonly TableSection[])[];
  formatOmission(rowCount: number): string;
}

interface Panel {
  section: TableSection;
  table: Table;
  rows: Row[];
  shownCount: number;
}

function truncateRow(table: Table, { cells, note }: Row): Row {
  const formatNoteSuffix = (count: number): string =>
    t('reports.pdf.omittedCharacters', { count, amount: formatNumber(count) });
  return {
    cells: cells.map(toStyledCell).map((cell, index) => ({
      ...cell,
      text: truncateText(cell.text, getCellBox(table, index, cell), MAX_CELL_LINE_COUNT, () => '…'),
    })),
    note:
      note &&
      truncateText(collapseWhitespace(note), getNoteBox(table), MAX_NOTE_LINE_COUNT, formatNoteSuffix),
  };
}

function createPanel(section: TableSection, width: number): Panel {
  const table = { columns: section.columns, width };
  return { section, table, rows: section.rows.map((row) => truncateRow(table, row)), shownCount: 0 };
}

function measurePanel({ table, rows, shownCount }: Panel): number {
  const rowsHeight = calculateSum(rows.slice(0, shownCount).map((row) => measureRow(table, row)));
  return (
    HEADING_HEIGHT + measureHeader(table) + rowsHeight + (shownCount < rows.length ? OMISSION_HEIGHT : 0)
  );
}

/** Adds rows to each panel in turn while the bands fit, so that no long list displaces a short one. */
function fitBands(bands: readonly Panel[][], maxHeight: number): void {
  const measureBands = (): number => calculateSum(bands.map((band) => Math.max(...band.map(measurePanel))));

  /** Returns false when the panel has no next row, or the row does not fit. */
  function showNextRow(panel: Panel): boolean {
    panel.shownCount += 1;
    if (panel.shownCount <= panel.rows.length && measureBands() <= maxHeight) return true;
    panel.shownCount -= 1;
    return false;
  }

  const panels = bands.flat();
  panels.forEach(showNextRow);
  let turns = panels.flatMap((panel) => Array<Panel>(panel.section.priority ?? 1).fill(panel));
  while (turns.length > 0) turns = turns.filter(showNextRow);
}

function renderTile({ title, tone, value, unit, details }: Tile): Html {
  const figure =
    value === undefined
      ? html`<p class="figure missing">${t('common.notRecorded')}</p>`
      : html`<p class="figure">${value} <small>${unit}</small></p>`;
  return html`<div class="tile ${tone}">
    <h2>${title}</h2>
    ${figure} ${details.map((detail) => detail && html`<p>${detail}</p>`)}
  </div>`;
}

/** Renders tiles and panels that always fit `area`. A panel that is cut says how many rows it omits. */
export function renderOverview({ tiles, bands, formatOmission }: Overview, area: ContentArea): Html {
  const { tileHeight, tileMargin, panelGap } = OVERVIEW_METRICS;
  const panelBands = bands
    .filter((band) => band.length > 0)
    .map((band) => {
      const width = (area.width + panelGap) / band.length - panelGap;
      return band.map((section) => createPanel(fillEmptySection(section), width));
    });
  fitBands(panelBands, area.height - (tiles.length > 0 ? tileHeight + tileMargin : 0));

  function renderPanel({ section, table, rows, shownCount }: Panel): Html {
    const omittedCount = rows.length - shownCount;
    const omission = omittedCount > 0 && html`<p class="omission">${formatOmission(omittedCount)}</p>`;
    return renderSection(section, html`${renderTable(table, rows.slice(0, shownCount))}${omission}`);
  }

  return html`${tiles.length > 0 && html`<div class="tiles">${tiles.map(renderTile)}</div>`}
  ${panelBands.map((band) => html`<div class="band">${band.map(renderPanel)}</div>`)}`;
}
