import {
  APP_SCHEME,
  DISCLAIMER,
  type FlightReport,
  type ReportSection,
  type UnitPrefs,
} from '@turboprop/domain';
import { describeSideProfile, drawSideProfile } from '../drawing/side-profile.ts';
import {
  ageNotes,
  describeFetch,
  describeGeneration,
  describeGist,
  isReportStale,
  isWarning,
  LEVEL_WORDS,
  NO_RED_FLAGS,
  NOT_FOUND,
  SHARED_REPORT_PATH,
} from '../wording.ts';
import { KNEEBOARD_STYLE, renderKneeboard } from './kneeboard.ts';
import { markup, PAGE_PALETTE, svg, type Markup } from './markup.ts';
import { banner, CHART_WIDTH, renderPart } from './part.ts';
import { STYLE } from './style.ts';

/** A whole document. It has no script and loads nothing. */
const page = (title: string, body: Markup): string =>
  markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title><link rel="icon" href="data:,"><style>${{ safe: STYLE + KNEEBOARD_STYLE }}</style></head><body><main>${body}</main></body></html>`
    .safe;

/** Sections start open, since a closed one would be left out of a print. */
function renderSection(section: ReportSection, index: number, units: UnitPrefs) {
  const { title, level, parts } = section;
  return markup`<details class="card" id="section-${index + 1}" open><summary><h2>${title}</h2>${level && markup`<span class="tag ${level}">${LEVEL_WORDS[level]}</span>`}<small>${describeGist(section, units)}</small></summary><div class="parts">${parts.map((part) => renderPart(part, units))}</div></details>`;
}

const toneOf = (label: string) => (isWarning(label) ? 'caution' : 'note');

interface PageOptions {
  /** Decides the stale tag. */
  now: Date;
  /** A link's token, for a button that opens the same report in the app. */
  shareToken?: string;
}

/** The report as the link shows it and as the PDF prints it. */
export function renderReport(report: FlightReport, options: PageOptions): string {
  const { now, shareToken } = options;
  const { units, title, aircraft, labels, flags, summary, profile, sections } = report;
  const stale = isReportStale(report, now);
  const canvas = { width: CHART_WIDTH, height: 200, palette: PAGE_PALETTE };
  return page(
    `${title}: flight report`,
    markup`${[
      markup`<header><h4>Turboprop Planner · Flight report</h4><h1>${title}</h1><p>${aircraft}</p><p class="aside">${describeFetch(report)}</p>`,
      markup`<p class="tags">${stale && markup`<span class="tag caution">Stale</span> `}${labels.map((label) => markup`<span class="tag ${toneOf(label)}">${label}</span> `)}</p>`,
      ageNotes(report, now).map((note) => markup`<p class="aside caution">${note}</p>`),
      markup`</header><section aria-label="Flags">`,
      !flags.some(({ level }) => level === 'danger') && banner('note', NO_RED_FLAGS),
      flags.map(({ level, message }) => banner(level, message)),
      markup`</section><section class="card summary"><h2 hidden>Summary</h2>${renderPart(summary, units)}<figure>${svg(drawSideProfile(profile, canvas), canvas, describeSideProfile(profile))}</figure></section>`,
      renderKneeboard(report, units),
      markup`<nav>${sections.map((section, index) => markup`<a href="#section-${index + 1}">${section.title}</a>`)}${shareToken && markup`<a class="open" href="${APP_SCHEME}://app/${SHARED_REPORT_PATH}/${shareToken}">Open in the app</a>`}</nav>`,
      sections.map((section, index) => renderSection(section, index, units)),
      markup`<footer><p class="aside">${describeGeneration(report)}</p>${labels.map((label) => markup`<p class="aside ${toneOf(label)}">${label}</p>`)}<p>${DISCLAIMER}</p></footer>`,
    ]}`,
  );
}

export const renderNotFound = (): string =>
  page(
    NOT_FOUND.title,
    markup`<header><h4>Turboprop Planner</h4><h1>${NOT_FOUND.title}</h1><p>${NOT_FOUND.message}</p></header>`,
  );
