/** A phone has no space bar to hold. */
export function useSpaceBar() {}
