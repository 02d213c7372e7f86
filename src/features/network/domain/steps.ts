/** Long work that may be paused at each `yield`. */
export type Steps<Outcome> = Generator<void, Outcome>;

export function runAtOnce<Outcome>(steps: Steps<Outcome>): Outcome {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Lets taps and frames through between the steps. */
export async function runWithPauses<Outcome>(
  steps: Steps<Outcome>,
): Promise<Outcome> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await new Promise((resume) => setTimeout(resume, 0));
  }
}
