/**
 * Splits text into lines as it arrives. A line over the limit is given as null
 * and never held in memory, which `node:readline` cannot promise.
 */
export async function* readLines(
  chunks: AsyncIterable<string>,
  maxLength: number,
): AsyncGenerator<string | null> {
  let line: string | null = '';
  for await (const chunk of chunks) {
    for (const [index, piece] of chunk.split('\n').entries()) {
      if (index > 0) {
        yield line;
        line = '';
      }
      const fits: boolean =
        line !== null && line.length + piece.length <= maxLength;
      line = fits ? line + piece : null;
    }
  }
  if (line !== '') yield line;
}
