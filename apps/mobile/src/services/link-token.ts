/** A mail filter may have wrapped the link in its own, with the signs escaped. */
export const tokenInLink = (url: string): string | undefined =>
  /sign-in(?:#|%23)(?:.*&)?token(?:=|%3D)([\w-]+)/i.exec(url)?.[1];
