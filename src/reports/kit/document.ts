import { t } from '../../i18n';
import { createFileName } from './fileName';
import { html, type Html } from './html';
import { renderOverview, type Overview } from './overview';
import type { ContentArea } from './paginate';
import type { Paper } from './paper';
import { PAGE_METRICS, REPORT_STYLES } from './styles';
import { TABLE_METRICS } from './table';
import { collapseWhitespace, wrapText } from './textMetrics';

/** WebKit prints 1.25 CSS pixels to the point and Chromium 4/3, so pages are computed for the smaller area. */
const MIN_PIXELS_PER_POINT = 1.25;
const PREVIEW_PIXELS_PER_POINT = 4 / 3;
const PREVIEW_MARGIN = 28;
/** A page element is shorter than its sheet, because one that fills it can print a blank page after it. */
const PAGE_HEIGHT_RATIO = 0.985;

interface ReportContent {
  title: string;
  patientName: string;
  /** The date or the date range, repeated on each page. */
  dateText: string;
  /** The same dates in ISO format, so that files sort by name. */
  fileDateText: string;
  /** Lines under the name on the first page. */
  introLines: readonly string[];
  overview: Overview;
  /** The pages after the first, paginated for `getSectionArea`. */
  sectionPages: readonly Html[][];
}

export interface Report {
  html: string;
  pageCount: number;
  paper: Paper;
  fileName: string;
}

/** The patient's name, and on the first page the introduction. */
interface Masthead {
  content: Html;
  height: number;
}

function getContentArea(paper: Paper): ContentArea {
  const { paddingX, paddingY, topBarHeight, footerFontSize, footerLineHeight, footerSpacing } = PAGE_METRICS;
  const width = paper.width * MIN_PIXELS_PER_POINT - 2 * paddingX;
  const footerLineCount = 1 + wrapText(t('common.disclaimer'), { width, fontSize: footerFontSize }).length;
  const footerHeight = footerSpacing + footerLineCount * footerLineHeight;
  const pageHeight = paper.height * MIN_PIXELS_PER_POINT * PAGE_HEIGHT_RATIO;
  return { width, height: pageHeight - 2 * paddingY - topBarHeight - footerHeight };
}

function createRunningMasthead(name: string, width: number): Masthead {
  const lineCount = wrapText(name, { width, fontSize: TABLE_METRICS.fontSize, isBold: true }).length;
  return { content: html`<p class="name">${name}</p>`, height: lineCount * TABLE_METRICS.lineHeight };
}

/** A name that needs more than two lines at the title size is set at the text size, so that it is never cut. */
function createFirstMasthead(name: string, introLines: readonly string[], width: number): Masthead {
  const isLongName = wrapText(name, { width, fontSize: PAGE_METRICS.nameFontSize, isBold: true }).length > 2;
  const title = isLongName ? createRunningMasthead(name, width) : createTitle(name, width);
  const introLineCount = wrapText(introLines.join('\n'), { width, fontSize: TABLE_METRICS.fontSize }).length;
  return {
    content: html`${title.content}${introLines.map((line) => html`<p class="intro">${line}</p>`)}`,
    height: title.height + introLineCount * TABLE_METRICS.lineHeight,
  };
}

function createTitle(name: string, width: number): Masthead {
  const lineCount = wrapText(name, { width, fontSize: PAGE_METRICS.nameFontSize, isBold: true }).length;
  return { content: html`<h1>${name}</h1>`, height: lineCount * PAGE_METRICS.nameLineHeight };
}

function renderPage(
  { title, dateText }: ReportContent,
  content: Html,
  index: number,
  pageCount: number,
): Html {
  return html`<div class="page">
    <div class="top-bar"><b>${title}</b><span>${dateText}</span></div>
    <div class="content">${content}</div>
    <footer>
      <p class="footer-line">
        <span>${t('reports.pdf.source')}</span>
        <span>${t('reports.pdf.pageNumber', { pageNumber: index + 1, pageCount })}</span>
      </p>
      <p>${t('common.disclaimer')}</p>
    </footer>
  </div>`;
}

// prettier-ignore
function renderHead(title: string, paper: Paper): Html {
  const previewWidth = Math.round(paper.width * PREVIEW_PIXELS_PER_POINT);
  return html`<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${previewWidth + 2 * PREVIEW_MARGIN}">
<title>${title}</title>
<style>${REPORT_STYLES}
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
.page { aspect-ratio: ${paper.width} / ${paper.height * PAGE_HEIGHT_RATIO}; }
@media screen {
  .page { width: ${previewWidth}px; margin: ${PREVIEW_MARGIN}px auto; border-radius: 12px; box-shadow: 0 2px 14px #0003; }
}
</style>`;
}

/** Returns the area below the patient's name on each page after the first. */
export function getSectionArea(patientName: string, paper: Paper): ContentArea {
  const { width, height } = getContentArea(paper);
  return { width, height: height - createRunningMasthead(collapseWhitespace(patientName), width).height };
}

/** Lays out the overview on the first page and the sections on the pages after it. */
export function renderDocument(report: ReportContent, paper: Paper): Report {
  const { width, height } = getContentArea(paper);
  const name = collapseWhitespace(report.patientName);
  const first = createFirstMasthead(name, report.introLines, width);
  const running = createRunningMasthead(name, width);
  const contents = [
    html`${first.content}${renderOverview(report.overview, { width, height: height - first.height })}`,
    ...report.sectionPages.map((sections) => html`${running.content}${sections}`),
  ];
  const pages = contents.map((content, index) => renderPage(report, content, index, contents.length));
  // prettier-ignore
  const { markup } = html`<!doctype html><html lang="en"><head>${renderHead(report.title, paper)}</head><body>${pages}</body></html>`;
  const fileName = createFileName(report.title, name, report.fileDateText);
  return { html: markup, pageCount: pages.length, paper, fileName };
}
