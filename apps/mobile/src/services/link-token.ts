export const tokenInLink = (url: string): string | undefined =>
  /sign-in#(?:.*&)?token=([\w-]+)/.exec(url)?.[1];
