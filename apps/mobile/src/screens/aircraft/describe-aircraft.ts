import { seatTemplateOf } from '@turboprop/calculators';
import type { AircraftConfig } from '@turboprop/domain';

/** "N350KA · Variant A · Executive". */
export const describeAircraft = ({
  registration,
  variant,
  seatTemplate,
}: Pick<AircraftConfig, 'registration' | 'variant' | 'seatTemplate'>): string =>
  [registration, `Variant ${variant}`, seatTemplateOf(variant, seatTemplate).label]
    .filter(Boolean)
    .join(' · ');

/** "Executive (N350KA)", since many configurations may share a name. */
export const fullName = ({ name, registration }: Pick<AircraftConfig, 'name' | 'registration'>) =>
  registration ? `${name} (${registration})` : name;
