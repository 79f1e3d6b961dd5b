/** Calls back when another tab changes one of these stored keys. A phone has no other tabs. */
export const watchOtherTabs: (keys: string[], listener: () => void) => () => void = () => () => {};
