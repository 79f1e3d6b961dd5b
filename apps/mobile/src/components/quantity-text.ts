export { quantityText, readQuantity } from '@turboprop/aero';
