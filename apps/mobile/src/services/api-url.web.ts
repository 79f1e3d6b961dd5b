/** The backend serves the web build, so it is at the page's own origin. */
export const API_URL: string = location.origin;
