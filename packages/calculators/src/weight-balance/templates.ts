import type { AircraftConfig, FixedItem, Seat, SeatTemplateId, Variant } from '@turboprop/domain';

interface SeatTemplate {
  id: SeatTemplateId;
  label: string;
  description: string;
  seats: Seat[];
}

const at = (
  seatId: string,
  label: string,
  armIn: number,
  side: Seat['side'],
  role: Seat['role'] = 'passenger',
): Seat => ({ seatId, label, armIn, side, role });

// A place keeps its id in every template, so a weight stays in it through a change of layout.
const CREW = [
  at('pilot', 'Pilot', 129, 'left', 'pilot'),
  at('copilot', 'Copilot', 129, 'right', 'copilot'),
];
const left = (row: number, armIn: number) => at(`${row}L`, `Seat ${row}L`, armIn, 'left');
const right = (row: number, armIn: number) => at(`${row}R`, `Seat ${row}R`, armIn, 'right');
const rows = (arms: number[]) =>
  arms.flatMap((armIn, index) => [left(index + 1, armIn), right(index + 1, armIn)]);
/** Every other row faces the one behind it. */
const club = (arms: number[]) =>
  rows(arms).map((seat, index) =>
    index % 4 < 2 && index + 2 < 2 * arms.length ? { ...seat, facesAft: true } : seat,
  );
const toilet = (armIn: number) => at('toilet', 'Toilet seat', armIn, 'right');
const stretchers = (arms: number[]) =>
  arms.map((armIn, index) =>
    at(`stretcher${index + 1}`, `Stretcher ${index + 1}`, armIn, 'right', 'stretcher'),
  );
const bays = (arms: number[]) =>
  arms.map((armIn, index) =>
    at(`bay${index + 1}`, `Cargo bay ${index + 1}`, armIn, 'centre', 'cargo'),
  );

const template = (
  id: SeatTemplateId,
  label: string,
  description: string,
  cabin: Seat[],
): SeatTemplate => ({ id, label, description, seats: [...CREW, ...cabin] });

const ROWS_A = [174, 216, 247, 292];
const ROWS_B = [176, 215, 259];

export const SEAT_TEMPLATES: Record<Variant, SeatTemplate[]> = {
  A: [
    template('executive', 'Executive', 'Double club and a belted toilet', [
      ...club(ROWS_A),
      toilet(327),
    ]),
    template('highDensity', 'High density', 'Five rows and a belted toilet', [
      ...rows([174, 204, 234, 264, 294]),
      toilet(327),
    ]),
    template('medevac', 'Medevac', 'Two stretchers and four attendants', [
      ...ROWS_A.map((armIn, index) => left(index + 1, armIn)),
      ...stretchers([195, 270]),
    ]),
    template('cargo', 'Cargo', 'Four cargo bays', bays([174, 216, 258, 300])),
  ],
  B: [
    template('executive', 'Executive', 'A club, two chairs and a belted toilet', [
      ...club(ROWS_B),
      toilet(293),
    ]),
    template('highDensity', 'High density', 'Four rows and a belted toilet', [
      ...rows([171, 201, 231, 261]),
      toilet(293),
    ]),
    template('medevac', 'Medevac', 'One stretcher and three attendants', [
      ...ROWS_B.map((armIn, index) => left(index + 1, armIn)),
      ...stretchers([215]),
    ]),
    template('cargo', 'Cargo', 'Three cargo bays', bays(ROWS_B)),
  ],
};

export const seatTemplateOf = (variant: Variant, id: SeatTemplateId): SeatTemplate =>
  SEAT_TEMPLATES[variant].find((candidate) => candidate.id === id)!;

/** The fixed items that every aircraft of a variant has a place for. */
export const STANDARD_ITEMS: Record<Variant, Omit<FixedItem, 'id' | 'weightLb'>[]> = {
  A: [
    { label: 'Chart cases', armIn: 148 },
    { label: 'Forward cabinet', armIn: 155 },
  ],
  B: [
    { label: 'Chart cases', armIn: 148, maxLb: 50 },
    { label: 'Forward cabinet', armIn: 158 },
  ],
};

type AircraftBasics = Pick<
  AircraftConfig,
  'name' | 'variant' | 'emptyWeightLb' | 'emptyArmIn' | 'updatedAt'
>;

/** A configuration with the executive cabin and the standard fixed items, which weigh nothing. */
export const createAircraft = (basics: AircraftBasics, newId: () => string): AircraftConfig => ({
  id: newId(),
  rvsmApproved: false,
  favourite: false,
  useLearnedFactors: false,
  seatTemplate: 'executive',
  seats: seatTemplateOf(basics.variant, 'executive').seats,
  fixedItems: STANDARD_ITEMS[basics.variant].map((item) => ({ ...item, id: newId(), weightLb: 0 })),
  ...basics,
});
