import { formatCount } from '@turboprop/aero';
import {
  DISCLAIMER,
  formatInstant,
  type AlertLevel,
  type FlightReport,
  type Kneeboard,
  type UnitPrefs,
} from '@turboprop/domain';
import { showLog } from '../show-log.ts';
import { markup } from './markup.ts';
import { banner, renderPart } from './part.ts';

/** Left empty on paper, for the pilot's pencil. */
const ACTUALS = ['ATA', 'Actual fuel'];

/** More lines than this are printed closer, to stay on the page. */
const ROOMY_LINES = 14;

function logTable({ log }: Kneeboard, units: UnitPrefs) {
  const { columns, rows } = showLog(log.table, units);
  const head = markup`<tr>${columns.map((title) => markup`<th>${title}</th>`)}${ACTUALS.map((title) => markup`<th class="paper">${title}</th>`)}</tr>`;
  const lines = rows.map(
    ({ cells, strong }) =>
      markup`<tr class="${strong && 'strong'}">${cells.map((cell) => markup`<td>${cell}</td>`)}${ACTUALS.map(() => markup`<td class="paper"></td>`)}</tr>`,
  );
  return markup`<table class="log ${rows.length > ROOMY_LINES && 'close'}"><thead>${head}</thead><tbody>${lines}</tbody></table>`;
}

/** In print it is a page of its own, so it repeats what it must not be read without. */
export function renderKneeboard(report: FlightReport, units: UnitPrefs) {
  const { kneeboard, title, aircraft, etd, labels, flags } = report;
  if (!kneeboard) return undefined;
  const { fuel, log, figures } = kneeboard;
  const count = (level: AlertLevel) => flags.filter((flag) => flag.level === level).length;
  const raised = [
    count('danger') && formatCount(count('danger'), 'red flag', 'red flags'),
    count('caution') && formatCount(count('caution'), 'caution', 'cautions'),
  ].filter(Boolean);
  return markup`<section class="card kneeboard">${[
    markup`<div class="paper"><h2>${title}</h2><p>${aircraft} · ${formatInstant(etd)}</p>`,
    raised.length > 0 &&
      banner(
        count('danger') ? 'danger' : 'caution',
        `This flight has ${raised.join(' and ')}: see the first page.`,
      ),
    markup`</div><div class="part"><h2>${log.title}</h2>${logTable(kneeboard, units)}`,
    log.sources?.map((source) => markup`<p class="aside">${source}</p>`),
    markup`</div><div class="figures">${[fuel, ...figures].map((part) => renderPart(part, units))}</div>`,
    markup`<p class="paper aside">${[...labels, DISCLAIMER].join(' · ')}</p>`,
  ]}</section>`;
}

export const KNEEBOARD_STYLE = `
.paper { display: none; }
.log th, .log td { padding-left: .25em; white-space: pre; }
.figures > .part { margin-top: .9em; padding-top: .9em; border-top: 1px solid var(--raised); }
@media print {
  .kneeboard { break-before: page; break-after: page; }
  .kneeboard > * + * { margin-top: .6em; }
  .kneeboard > .part { break-inside: auto; }
  .paper { display: revert; }
  .log { font-size: 10.5pt; }
  .log th, .log.close { font-size: 8.5pt; }
  .log.close td { padding-block: .05em; }
  .log td { white-space: nowrap; }
  .log td.paper { width: 12%; border-left: 1px solid var(--raised); }
  .log th + .paper, .log td:nth-last-child(3) { padding-right: .4em; }
  .log tbody td { border-top-color: var(--outline); }
  .figures { columns: 3; column-gap: 1.6em; }
  .figures > .part { margin: 0; padding: 0 0 .8em; border: 0; }
  .figures .facts dd { display: block; }
  .figures .facts b { white-space: nowrap; }
  .figures .part > .aside { display: none; }
}
`;
