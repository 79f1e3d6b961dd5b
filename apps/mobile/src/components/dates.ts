export { formatDate, formatInstant } from '@turboprop/aero';
