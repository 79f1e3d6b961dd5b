/** Work that pauses often, so that a screen can spread it over frames. */
export type Stepwise<T> = Generator<void, T>;

/** Does the work without its pauses. */
export function finish<T>(steps: Stepwise<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
