import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { invalid, type Result } from '@turboprop/domain';

type Answer = (request: unknown) => Result<unknown> | Promise<Result<unknown>>;

function answerLine(line: string, answer: Answer): ReturnType<Answer> {
  let request: unknown;
  try {
    request = JSON.parse(line);
  } catch (error) {
    return invalid(`This line is not JSON: ${(error as Error).message}`);
  }
  return answer(request);
}

/** Reads one JSON request per line of standard input and writes one result object for each. */
export async function answerJsonLines(answer: Answer): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const text = line.trim();
    if (text === '') continue;
    const result = await answerLine(text, answer);
    if (!process.stdout.write(`${JSON.stringify(result)}\n`)) await once(process.stdout, 'drain');
  }
}
