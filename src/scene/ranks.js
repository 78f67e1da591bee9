/** Lower comes first in the contest for labels, and is drawn on top. An old fix needs its label more than a live one. */
export const RANKS = {
	selected: 0,
	talker: 1,
	own: 2,
	stale: 3,
	live: 4,
	marker: 5,
	node: 6,
	note: 7,
	zone: 8,
	place: 9,
}
