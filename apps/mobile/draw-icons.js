// Draws the icons in assets/: a four-blade propeller over a ridge. Run with `node draw-icons.js`.
const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { Resvg } = require('@resvg/resvg-js');

const [GROUND, RAISED, ACCENT_SOFT, ACCENT, TEXT] = [
  '#14172b',
  '#343958',
  '#1d3a5f',
  '#7ab4f7',
  '#eceef8',
];

const BLADE =
  'M-1.7,-7.6 C-2,-13 -6.2,-19 -5.2,-27 C-4.6,-31.5 -1.5,-34.5 2.4,-35 C5.4,-28 5.6,-18 1.7,-7.6 Z';
const SWEEP = 'M-9.6,-32.1 A33.5,33.5 0 0 0 -27.4,-19.2';

const propeller = (scale) => `
  <g transform="scale(${scale})">
    ${[32, 122, 212, 302]
      .map(
        (deg) => `
          <g transform="rotate(${deg})">
            <path d="${BLADE}" fill="${ACCENT}"/>
            <path d="${SWEEP}" fill="none" stroke="${ACCENT}" stroke-opacity="0.5" stroke-width="1.8" stroke-linecap="round"/>
          </g>`,
      )
      .join('')}
    <circle r="6.2" fill="${TEXT}"/>
  </g>`;

const tile = (radius, scale = 1) => `
  <clipPath id="tile"><rect x="-50" y="-50" width="100" height="100" rx="${radius}"/></clipPath>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${GROUND}"/><stop offset="1" stop-color="${ACCENT_SOFT}"/>
  </linearGradient>
  <g clip-path="url(#tile)">
    <rect x="-50" y="-50" width="100" height="100" fill="url(#sky)"/>
    <path d="M-50,33 -38,25 -27,32 -9,19 6,30 17,24 31,33 41,27 50,32 V50 H-50 Z" fill="${RAISED}"/>
    <path d="M-50,44 -33,37 -16,43 4,37 22,44 37,39 50,43 V50 H-50 Z" fill="${GROUND}"/>
  </g>
  ${propeller(scale)}`;

const ICONS = {
  icon: [1024, tile(0)],
  // Android may mask all but the middle 61 % of it.
  'adaptive-icon': [1024, propeller(0.72)],
  splash: [512, tile(22)],
  favicon: [96, tile(22, 1.25)],
};

for (const [name, [size, shapes]] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`;
  writeFileSync(join(__dirname, 'assets', `${name}.png`), new Resvg(svg).render().asPng());
}
