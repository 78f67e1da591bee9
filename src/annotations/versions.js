/** Last write wins, except that a delete is final: a phone that was away cannot undo one. */
export function supersedes(next, held) {
	if (!held) return true
	if (held.deleted || next.deleted) return !held.deleted
	return next.updatedAt === held.updatedAt
		? next.editorId > held.editorId
		: next.updatedAt > held.updatedAt
}

/** Always past the version that it replaces, so a clock that is a year ahead cannot freeze anything. */
export const nextUpdatedAt = (now, held) =>
	Math.max(Math.round(now), (held?.updatedAt ?? -Infinity) + 1)
