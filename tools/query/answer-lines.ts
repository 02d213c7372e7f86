import { z } from 'zod';

import type { Source } from './question';
import { QUESTIONS } from './questions';
import { readLines } from './read-lines';

const MAX_LINE_LENGTH = 10_000;

function answer(source: Source, line: string | null): object {
  if (line === null) {
    return { error: `The line is over ${MAX_LINE_LENGTH} characters long` };
  }
  let subject = 'Not JSON';
  try {
    const fields = Object.entries(JSON.parse(line) ?? {});
    if (fields.length !== 1 || !Object.hasOwn(QUESTIONS, fields[0][0])) {
      const names = Object.keys(QUESTIONS).join(', ');
      return { error: `A request is an object with one of: ${names}` };
    }
    const [[name, body]] = fields;
    subject = name;
    return QUESTIONS[name](source, body);
  } catch (error) {
    const { path, message } =
      error instanceof z.ZodError
        ? error.issues[0]
        : { path: [], message: (error as Error).message };
    return { error: `${[subject, ...path].join('.')}: ${message}` };
  }
}

/** One line of JSON for each line of input, in order, whatever it holds. */
export async function* answerLines(
  source: Source,
  input: AsyncIterable<string>,
): AsyncGenerator<string> {
  for await (const line of readLines(input, MAX_LINE_LENGTH)) {
    yield `${JSON.stringify(answer(source, line))}\n`;
  }
}
