export const toNode = {}
export const toPhone = {}
