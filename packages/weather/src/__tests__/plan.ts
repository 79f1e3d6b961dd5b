const NOW = '2025-07-10T12:00:00.000Z';

const end = (icao, lat, lon, ident, headingDeg) => ({
  airport: { icao, lat, lon },
  runway: { ident, headingDeg },
});

export const fetched = (items, fetchedAt = NOW) => ({ status: 'fetched', fetchedAt, items });

/** Aspen to Denver, with as much of a plan as the weather rules read. */
export const planWith = (briefing, etd = NOW) => ({
  departure: end('KASE', 39.22, -106.87, '33', 340),
  arrival: end('KDEN', 39.86, -104.67, '08', 90),
  waypoints: [],
  etd,
  briefing,
});
