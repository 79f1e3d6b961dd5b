export const DISCLAIMER =
  'For educational use only. Not for critical flight planning: rely on your flight manual and other validated sources.';

export const MODELLED_DATA = 'Modelled data, not from a flight manual';
export const ZERO_WIND = 'Zero wind, ISA assumed';
export const SAMPLE_WEATHER = 'Sample weather';
