// For the tests of other packages, which do not have the library themselves.
export { writeXlsx } from 'hucre/xlsx';
