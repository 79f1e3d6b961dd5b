/** A phone holds the whole app already; only the web build has anything to do. */
export function prepareOfflineStart(): void {}
