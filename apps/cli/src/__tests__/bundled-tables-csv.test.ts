import { loadBundledPerformance } from '@turboprop/bundled-data';
import { tableSetSchema, VARIANTS } from '@turboprop/domain';
import {
  CSV_LAYOUTS,
  exportTable,
  gridOf,
  importTable,
  openTableFile,
  reviewTable,
  SLOT_KINDS,
  slotKey,
  slotsOf,
  templateOf,
  withGrid,
} from '@turboprop/tables/own';
import { describe, expect, it } from 'vitest';

const SLOTS = SLOT_KINDS.flatMap(slotsOf);

describe.each(VARIANTS)('the bundled data of variant %s', async (variant) => {
  const bundled = await loadBundledPerformance(variant);
  const { airframe, tables } = bundled;
  const modelled = (slot) => gridOf({ ...airframe, tables }, slot);
  const read = (csv) => importTable(openTableFile(csv).data, airframe);
  const cautions = (slot, grid) =>
    reviewTable(slot, { grid }, bundled)
      .findings.filter(({ level }) => level === 'caution')
      .map(({ message }) => message);

  it.each(CSV_LAYOUTS)('survives export as %s and import unchanged', (layout) => {
    let set = { id: crypto.randomUUID(), name: 'Manual', revision: '', variant, tables: [] };
    for (const slot of SLOTS) {
      const imported = read(exportTable({ ...slot, variant }, modelled(slot), { layout }));
      expect(imported.error, slotKey(slot)).toBeUndefined();
      expect(imported.data.findings).toEqual([]);
      set = withGrid(set, slot, imported.data.grid);
    }
    const byId = (list) => Object.fromEntries(list.map(({ source, ...rest }) => [rest.id, rest]));
    expect(byId(tableSetSchema.parse(set).tables)).toEqual(byId(tables));
    const { limits, envelope, fuelMoments } = airframe;
    expect(set).toMatchObject({ limits, envelope, fuelMoments });
  });

  it.each(CSV_LAYOUTS)('has a template as %s that is refused only for being empty', (layout) => {
    for (const kind of SLOT_KINDS) {
      const identity = { ...slotsOf(kind)[0], variant };
      const csv = exportTable(identity, templateOf(kind, airframe), { layout });
      expect(read(csv).error.message, kind).toMatch(/^There are no figures/);
    }
  });

  it.each([1, 1.08])('raises no false alarm on any of its tables, times %d', (factor) => {
    // A pilot's table is never the model's to the digit, and has the same kinks.
    const slots = SLOTS.filter(
      (slot) => factor === 1 || /^(takeoff|cruise|landing|climb)\//.test(slotKey(slot)),
    );
    const alarms = slots.flatMap((slot) => {
      const grid = modelled(slot);
      return cautions(slot, { ...grid, data: grid.data.map((cell) => cell && cell * factor) })
        .filter((message) => !message.startsWith('These are the modelled figures'))
        .map((message) => `${slotKey(slot)}: ${message}`);
    });
    expect(alarms).toEqual([]);
  });
});
