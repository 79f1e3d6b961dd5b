import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import type { z } from 'zod';

/** The rows of a CSV file with a header. Numbers are numbers and a blank is null. */
export const readCsv = <Row>(file: string | URL, row: z.ZodType<Row>): Row[] =>
  row.array().parse(
    Papa.parse(readFileSync(file, 'utf8'), {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    }).data,
  );
