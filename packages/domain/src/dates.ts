import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** "6 Jan 2027", in UTC. */
export const formatDate = (iso: string): string => dayjs.utc(iso).format('D MMM YYYY');

/** "6 Jan 2027, 14:05 UTC". */
export const formatInstant = (iso: string): string =>
  dayjs.utc(iso).format('D MMM YYYY, HH:mm [UTC]');
