import { html } from './html';
import { OVERVIEW_METRICS } from './overview';
import { HEADING_HEIGHT } from './section';
import { TABLE_METRICS } from './table';

/** In CSS pixels. */
export const PAGE_METRICS = {
  paddingX: 38,
  paddingY: 30,
  topBarHeight: 24,
  nameFontSize: 24,
  nameLineHeight: 30,
  smallFontSize: 11,
  smallLineHeight: 15,
  footerFontSize: 9.5,
  footerLineHeight: 13,
  footerSpacing: 14,
};

const page = PAGE_METRICS;
const table = TABLE_METRICS;
const overview = OVERVIEW_METRICS;

/** Every line height is fixed, so a fallback font cannot change a computed height. No rule clips its content. */
// prettier-ignore
export const REPORT_STYLES = html`
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
.page {
  display: flex; flex-direction: column; padding: ${page.paddingY}px ${page.paddingX}px;
  background: #fff; color: #18181b; overflow-wrap: anywhere; font-variant-numeric: tabular-nums;
  font: ${table.fontSize}px/${table.lineHeight}px 'Helvetica Neue', Roboto, Arial, sans-serif;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.page + .page { break-before: page; }
.accent { --tone: #0560c4; --tint: #eef5fd; }
.success { --tone: #0f7038; --tint: #edf7f1; }
.danger { --tone: #be2129; --tint: #fdf0f0; }
.dialysis { --tone: #076e74; --tint: #ebf6f6; }
.vitals { --tone: #b81f5b; --tint: #fcf0f5; }
.labs { --tone: #6d3fd1; --tint: #f4f0fc; }
.meds { --tone: #4450c9; --tint: #f0f1fc; }

.top-bar, .heading { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; white-space: nowrap; }
.top-bar { height: ${page.topBarHeight}px; color: #52525b; }
.top-bar b { color: #0560c4; letter-spacing: 0.08em; text-transform: uppercase; }
h1 { font-size: ${page.nameFontSize}px; line-height: ${page.nameLineHeight}px; letter-spacing: -0.01em; }
.name { font-weight: 700; }
.intro { color: #52525b; }
.content { flex: 1 0 auto; }
footer {
  margin-top: ${page.footerSpacing - 7}px; padding-top: 6px; border-top: 1px solid #a1a1aa; color: #52525b;
  font-size: ${page.footerFontSize}px; line-height: ${page.footerLineHeight}px;
}
.footer-line { display: flex; justify-content: space-between; font-weight: 700; color: #18181b; }

.tiles { display: flex; gap: 8px; margin-top: ${overview.tileMargin}px; }
.tile { flex: 1 1 0; min-height: ${overview.tileHeight}px; padding: 9px 11px 0; border: 1px solid #d4d4d8; border-radius: 12px; background: #f8f8f9; }
.tile.danger { border-color: var(--tone); background: var(--tint); }
.tile.danger p:last-child { font-weight: 700; color: var(--tone); text-decoration: underline; }
.tile h2, .tile p { font-size: ${page.smallFontSize}px; line-height: ${page.smallLineHeight}px; white-space: nowrap; }
.tile h2 { color: var(--tone); }
.tile p { color: #3f3f46; }
.tile .figure { height: 32px; font-size: 23px; line-height: 32px; font-weight: 700; color: #18181b; letter-spacing: -0.02em; }
.tile .missing { font-size: 14px; font-weight: 400; color: #52525b; letter-spacing: 0; }
.tile small { font-size: ${page.smallFontSize}px; font-weight: 400; letter-spacing: 0; }
.band { display: flex; gap: ${overview.panelGap}px; }
.band section { flex: 1 1 0; min-width: 0; }
.omission { padding-top: ${table.rowPadding}px; font-weight: 700; font-style: italic; }

.heading { height: ${HEADING_HEIGHT}px; padding-top: ${HEADING_HEIGHT - 22}px; border-bottom: 2px solid var(--tone); }
.heading h2 { font-size: 14px; color: var(--tone); }
.heading span { font-size: ${page.smallFontSize}px; color: #52525b; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: ${table.rowPadding}px ${table.cellGap}px ${table.rowPadding}px 0; vertical-align: top; }
th { font-size: ${page.smallFontSize}px; color: #3f3f46; background: var(--tint); }
tr:last-child > * { border-bottom: 1px solid #e0e0e4; }
tr:not(:last-child) > td { padding-bottom: 0; }
.left { text-align: left; }
.right { text-align: right; }
.right:last-child { padding-right: 0; padding-left: ${table.cellGap}px; }
.strong, .alert { font-weight: 700; }
.alert { color: #be2129; text-decoration: underline; text-underline-offset: 2px; }
.muted { color: #52525b; }
.note, .paragraph { padding-right: 0; }
td span { white-space: pre-line; }
.note { padding-top: 0; padding-left: ${table.noteIndent}px; font-style: italic; color: #3f3f46; }

.chart { display: block; width: 100%; font-size: 10px; }
.chart text { fill: #52525b; }
.grid { stroke: #e0e0e4; }
.reference { fill: none; stroke: #18181b; stroke-width: 1.3; stroke-dasharray: 5 4; }
.line { fill: none; stroke: var(--tone); stroke-width: 1.2; stroke-linejoin: round; }
.solid { fill: var(--tone); }
.hollow { fill: #fff; stroke: var(--tone); stroke-width: 1.2; }
.ring { fill: #fff; stroke: #18181b; }
.bar { fill: var(--tone); fill-opacity: 0.45; }
.marked-bar { fill: #0a2a52; }
`;
