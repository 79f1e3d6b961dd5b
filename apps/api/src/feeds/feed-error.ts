interface Details {
  status?: number;
  /** Asking again would get the same answer. */
  final?: boolean;
  /** How long the feed asked to be left alone. */
  retryAfterMs?: number;
}

/** Its message is shown to the pilot, so it never names an address or a path. */
export class FeedError extends Error {
  constructor(
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const detailsOf = (error: unknown): Details =>
  error instanceof FeedError ? error.details : { final: true };
