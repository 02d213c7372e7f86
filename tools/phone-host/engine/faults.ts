import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';

/** What the bundle is called in a stack trace. */
export const BUNDLE_NAME = 'phone-bundle';

const PLACE_IN_BUNDLE = new RegExp(`${BUNDLE_NAME}:(\\d+):(\\d+)`, 'g');
const LINES_KEPT = 10;

/** react-native-modal 13 calls it as the first sheet opens. */
const EXPECTED = /^InteractionManager has been deprecated/;

/** Exceptions and warnings, with their places in the source. */
export class Faults {
  readonly found: string[] = [];
  private sourceMap?: SourceMap;

  constructor(private readonly sourceMapFile: string) {}

  add(cause: unknown): void {
    const text = String(Object(cause).stack ?? cause);
    if (EXPECTED.test(text)) return;
    const top = text.split('\n').slice(0, LINES_KEPT).join('\n');
    const fault = top.replace(PLACE_IN_BUNDLE, (_, line, column) =>
      this.sourceOf(Number(line), Number(column)),
    );
    if (!this.found.includes(fault)) this.found.push(fault);
  }

  /** Takes unhandled rejections from the test runner, until the returned call. */
  catchRejections(): () => void {
    const event = 'unhandledRejection';
    const others = process.listeners(event);
    process.removeAllListeners(event).on(event, (cause) => this.add(cause));
    return () => {
      process.removeAllListeners(event);
      others.forEach((listener) => process.on(event, listener));
    };
  }

  private sourceOf(line: number, column: number): string {
    this.sourceMap ??= new SourceMap(
      JSON.parse(readFileSync(this.sourceMapFile, 'utf8')),
    );
    const origin = this.sourceMap.findOrigin(line, column);
    return 'fileName' in origin
      ? `${origin.fileName}:${origin.lineNumber}`
      : 'unknown';
  }
}
