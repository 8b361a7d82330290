import { t } from '../../i18n';
import { html, type Html } from './html';
import { toMutedCell, type Column, type Row } from './table';

/** In CSS pixels, including the space above the heading. */
export const HEADING_HEIGHT = 35;

export type ReportTone = 'accent' | 'success' | 'danger' | 'dialysis' | 'vitals' | 'labs' | 'meds';

interface Heading {
  /** One line of the app's own text, like `aside`. */
  title: string;
  aside?: string;
  tone: ReportTone;
}

export interface TableSection extends Heading {
  columns: readonly Column[];
  rows: readonly Row[];
  /** Replaces the table when `rows` is empty. Defaults to "None logged in these dates". */
  emptyText?: string;
  /** On the first page, the rows that this section gains for each row of an ordinary one. Defaults to 1. */
  priority?: number;
}

export interface Figure {
  content: Html;
  height: number;
}

export interface FigureSection extends Heading {
  figure: Figure;
}

/** A row can be a function, so that the rows of a long table are created in slices during pagination. */
export interface PagedTableSection extends Heading {
  columns: readonly Column[];
  rows: readonly (Row | (() => Row))[];
}

export type Section = PagedTableSection | FigureSection;

export const SINGLE_COLUMN: readonly Column[] = [{ weight: 1 }];

/** Gives a section with no rows one row that holds its `emptyText`. */
export function fillEmptySection(section: TableSection): TableSection {
  if (section.rows.length > 0) return section;
  const { emptyText = t('reports.pdf.nothingLogged') } = section;
  return {
    ...section,
    aside: undefined,
    columns: SINGLE_COLUMN,
    rows: [{ cells: [toMutedCell(emptyText)] }],
  };
}

export function renderSection({ title, aside, tone }: Heading, content: Html): Html {
  return html`<section class="${tone}">
    <div class="heading">
      <h2>${title}</h2>
      <span>${aside}</span>
    </div>
    ${content}
  </section>`;
}
