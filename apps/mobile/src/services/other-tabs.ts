/** Calls back when another tab changes a stored key that starts with one of these. A phone has no other tabs. */
export const watchOtherTabs: (keys: string[], listener: () => void) => () => void = () => () => {};
