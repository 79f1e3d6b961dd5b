import { once } from 'node:events';
import { invalid, type Result } from '@turboprop/domain';

type Answer = (request: unknown) => Result<unknown> | Promise<Result<unknown>>;

/** Several times the longest briefing that a plan takes. */
const MAX_REQUEST_CHARS = 1_000_000;

/** A line past the limit is given at once, cut short, and the rest of it is never held. */
async function* linesOf(input: AsyncIterable<string>): AsyncGenerator<string> {
  let line: string | undefined = '';
  for await (const chunk of input) {
    for (const [index, piece] of chunk.split(/[\r\n]/).entries()) {
      if (index > 0) {
        if (line) yield line;
        line = '';
      }
      if (line === undefined) continue;
      line += piece;
      if (line.length <= MAX_REQUEST_CHARS) continue;
      yield line;
      line = undefined;
    }
  }
  if (line) yield line;
}

function answerLine(line: string, answer: Answer): ReturnType<Answer> {
  if (line.length > MAX_REQUEST_CHARS) {
    return invalid(`A request has at most ${MAX_REQUEST_CHARS.toLocaleString('en')} characters.`);
  }
  let request: unknown;
  try {
    request = JSON.parse(line.trim());
  } catch (error) {
    return invalid(`This line is not JSON: ${(error as Error).message}`);
  }
  return answer(request);
}

/** Reads one JSON request per line of standard input and writes one result object for each. */
export async function answerJsonLines(answer: Answer): Promise<void> {
  for await (const line of linesOf(process.stdin.setEncoding('utf8'))) {
    if (line.trim() === '') continue;
    const result = await answerLine(line, answer);
    if (!process.stdout.write(`${JSON.stringify(result)}\n`)) await once(process.stdout, 'drain');
  }
}
