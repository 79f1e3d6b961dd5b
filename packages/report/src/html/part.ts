import { cellParts, formatCell } from '@turboprop/calculators';
import type { Diagram, Flag, ReportLoading, ReportPart, Row, UnitPrefs } from '@turboprop/domain';
import { describeDiagram, diagramHeight, drawDiagram } from '../drawing/diagram.ts';
import { drawEnvelope, ENVELOPE_LABEL, envelopeKey } from '../drawing/envelope.ts';
import { LEVEL_WORDS, showLoading, showTable, type ShownTable } from '../wording.ts';
import { markup, PAGE_PALETTE, svg } from './markup.ts';

export const CHART_WIDTH = 340;

/** The level is spelt out, since a print may have no colour. */
export const banner = (level: Flag['level'], message: string, detail?: string) =>
  markup`<p class="banner ${level}">${level !== 'note' && markup`<b>${LEVEL_WORDS[level]}.</b> `}${message}${detail && markup`<small>${detail}</small>`}</p>`;

function stat({ label, cell, note, level }: Row, units: UnitPrefs) {
  const { value, unit } = cellParts(cell, units);
  return markup`<div class="${level}"><dt>${label}</dt><dd><b>${value}</b> ${unit}${note && markup`<small>${note}</small>`}</dd></div>`;
}

const fact = ({ label, cell, note, level }: Row, units: UnitPrefs) =>
  markup`<div class="${level}"><dt>${label}</dt><dd><b>${formatCell(cell, units)}</b>${note && markup`<small>${note}</small>`}</dd></div>`;

const table = ({ columns, rows }: ShownTable) =>
  markup`<table><thead><tr>${columns.map((title) => (title ? markup`<th>${title}</th>` : markup`<td></td>`))}</tr></thead><tbody>${rows.map(
    ({ cells, strong, tone }) =>
      markup`<tr class="${strong && 'strong'} ${tone}">${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
  )}</tbody></table>`;

function loadingChart(loading: ReportLoading, units: UnitPrefs) {
  const canvas = { width: CHART_WIDTH, height: 280, palette: PAGE_PALETTE };
  const key = envelopeKey(loading, units, PAGE_PALETTE).map(
    ({ label, figures, mac, withinLimits, marker }) =>
      markup`<div class="${!withinLimits && 'danger'}"><dt>${svg([marker], { width: 16, height: 16 })} ${label}</dt><dd><b>${figures}</b><small>${!withinLimits && 'Out of limits · '}${mac}</small></dd></div>`,
  );
  return markup`<figure>${svg(drawEnvelope(loading.envelope, loading, units, canvas), canvas, ENVELOPE_LABEL)}<dl class="facts">${key}</dl></figure>`;
}

function diagramChart(diagram: Diagram) {
  const canvas = { width: CHART_WIDTH, height: diagramHeight(diagram), palette: PAGE_PALETTE };
  return markup`<figure>${svg(drawDiagram(diagram, canvas), canvas, describeDiagram(diagram))}</figure>`;
}

export function renderPart(part: ReportPart, units: UnitPrefs) {
  const { title, missing, flags, headline, raw, groups, loading, given, working, sources } = part;
  const inputs = given?.map(({ label, cell }) => `${label} ${formatCell(cell, units)}`).join(' · ');
  const red = flags?.some(({ level }) => level === 'danger');
  return markup`<div class="part"><h3>${title}</h3>${[
    missing && banner(missing.level ?? 'note', missing.message, missing.detail),
    flags?.map(({ level, message }) => banner(level, message)),
    headline &&
      markup`<dl class="stats ${red && 'flagged'}">${headline.map((row) => stat(row, units))}</dl>`,
    raw && markup`<pre>${raw}</pre>`,
    groups?.map(
      (group) =>
        markup`${group.title && markup`<h4>${group.title}</h4>`}${group.diagram && diagramChart(group.diagram)}<dl class="facts">${group.rows.map((row) => fact(row, units))}</dl>`,
    ),
    part.table && table(showTable(part.table, units)),
    loading && [loadingChart(loading, units), table(showLoading(loading, units))],
    inputs && markup`<p class="aside">${inputs}</p>`,
    sources?.map(
      (source) =>
        markup`<p class="aside ${part.warnings?.includes(source) && 'caution'}">${source}</p>`,
    ),
    working &&
      markup`<details class="working"><summary>Show the working</summary>${working.map((step) => markup`<h4>${step.title}</h4><p>${step.text}</p>`)}</details>`,
  ]}</div>`;
}
