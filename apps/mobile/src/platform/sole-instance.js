/** A phone runs one copy of the app. */
export async function becomeSoleInstance() {}

export function takeOver() {}
