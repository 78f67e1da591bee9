const verdict = (word) => (subject, detail) => ({
	verdict: word,
	subject,
	detail,
})

export const found = verdict('found')
/** A node runs without it. */
export const missing = verdict('missing')
/** Something is there, and not working. */
export const problem = verdict('problem')
