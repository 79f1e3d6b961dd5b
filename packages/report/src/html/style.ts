import { DARK, LIGHT, type Palette } from '../drawing/palette.ts';

const variables = (palette: Palette) =>
  `:root { ${Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ')} }`;

export const STYLE = `
${variables(LIGHT)}
@media screen and (prefers-color-scheme: dark) { ${variables(DARK)} }
* { box-sizing: border-box; margin: 0; }
body { background: var(--ground); color: var(--text); font: 15px/1.4 -apple-system, "Segoe UI", Roboto, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: break-word; -webkit-text-size-adjust: 100%; }
main { max-width: 720px; margin: auto; padding: 1em; }
main > * + * { margin-top: 1em; }
h1 { font-size: 1.9em; }
h2 { font-size: 1.2em; }
h3 { font-size: 1.07em; }
h4 { color: var(--muted); font-size: .8em; letter-spacing: .08em; text-transform: uppercase; }
small, .aside, th { color: var(--muted); font-size: .87em; font-weight: 400; }
small { display: block; }
.danger { --tone: var(--danger); --soft: var(--dangerSoft); }
.caution { --tone: var(--caution); --soft: var(--cautionSoft); }
.tag.note { --tone: var(--muted); --soft: var(--raised); }
.danger b, .caution b, .danger small, .aside.caution, tr.danger { color: var(--tone); }
.tags { display: flex; flex-wrap: wrap; gap: .4em; margin: .5em 0 .3em; }
.tag { padding: .15em .6em; border-radius: 6px; background: var(--soft); color: var(--tone);
  font-size: .87em; font-weight: 600; }
.banner { padding: .6em .8em; border-radius: 8px; background: var(--soft, var(--raised)); }
.banner + .banner { margin-top: .4em; }
.banner small { color: inherit; }
.card { padding: 1em; border-radius: 12px; background: var(--card); }
summary { cursor: pointer; }
.card > summary { position: relative; display: flex; flex-wrap: wrap; gap: 0 .6em; align-items: center;
  min-height: 44px; padding-right: 1.5em; list-style: none; }
.card > summary::-webkit-details-marker { display: none; }
.card > summary::after { content: '+'; position: absolute; right: 0; color: var(--muted); font-size: 1.4em; }
.card[open] > summary::after { content: '−'; }
.card > summary small { width: 100%; }
.parts > .part { margin-top: .9em; padding-top: .9em; border-top: 1px solid var(--raised); }
.part > * + *, figure { margin-top: .6em; }
.part > .aside + .aside, .part > h4 + dl { margin-top: .15em; }
.stats { display: flex; flex-wrap: wrap; gap: .4em 1.6em; }
.stats dt { color: var(--muted); font-size: .87em; }
.stats b { color: var(--tone, var(--accent)); font-size: 1.6em; }
.flagged > :first-child { --tone: var(--danger); }
.facts > div { display: flex; justify-content: space-between; gap: 1em; padding: .12em 0; }
.facts dt { color: var(--muted); }
.facts dd { max-width: 62%; text-align: right; }
.facts b { font-weight: 600; }
pre { font: .87em/1.45 ui-monospace, Menlo, monospace; white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; font-size: .87em; }
th, td { padding: .35em 0 .35em .5em; text-align: right; white-space: pre-line; }
th { font-size: 1em; vertical-align: bottom; }
tr > :first-child { padding-left: 0; text-align: left; }
tbody td { border-top: 1px solid var(--raised); }
.strong { font-weight: 700; }
figure > svg { display: block; width: 100%; max-width: 460px; margin: auto; fill: var(--muted); font-size: 11px; }
dt svg { width: 1em; vertical-align: -.15em; }
.working summary { padding: .8em 0; color: var(--accent); font-weight: 600; }
.working p { margin-bottom: .7em; font-size: .87em; white-space: pre-line; }
nav { display: flex; flex-wrap: wrap; gap: .5em; }
nav a { padding: .8em; border-radius: 12px; background: var(--accentSoft); color: var(--accent);
  font-weight: 600; text-decoration: none; }
nav .open { width: 100%; background: var(--accent); color: var(--onAccent); text-align: center; }
@page { margin: 14mm; @bottom-right { content: counter(page) ' of ' counter(pages); font: 8pt sans-serif; } }
@media print {
  body { background: none; font-size: 8.5pt; line-height: 1.3; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  main { max-width: none; padding: 0; }
  nav, .working, .card > summary::after { display: none; }
  .card { padding: 0; }
  .card > summary { min-height: 0; padding: .3em 0; border-bottom: 1.5pt solid var(--text); break-after: avoid; break-inside: avoid; }
  .card > summary small { width: auto; margin-left: auto; }
  .summary, .part:only-child > figure { display: grid; grid-template-columns: 1fr 1fr; gap: 2.5em; }
  .parts { columns: 2; column-gap: 2.5em; }
  .parts:has(figure) { columns: auto; }
  .parts > .part { margin: 0; padding: .6em 0; border: 0; }
  .part, .banner, footer { break-inside: avoid; }
  .facts > div { padding: 0; }
  .facts dd { display: flex; flex-direction: row-reverse; gap: .6em; align-items: baseline; max-width: 70%; }
  .facts dd:has(small) b { flex-shrink: 0; }
  figure > svg { max-width: 300px; }
  .banner { padding: .3em .6em; }
  th, td { padding-top: .2em; padding-bottom: .2em; }
  footer { padding-top: .4em; border-top: 1.5pt solid var(--text); break-before: avoid; }
  footer .aside { display: inline; margin-right: 1.5em; }
}
`;
