const CELL_PIXELS = 64

/** Screen boxes `{ x, y, width, height }`, bucketed so that a thousand can be searched at once. */
export class BoxIndex {
	#cells = new Map()

	add(box) {
		for (const key of keysOf(box)) {
			const cell = this.#cells.get(key)
			if (cell) cell.push(box)
			else this.#cells.set(key, [box])
		}
	}

	/** The first box that overlaps this one and passes `test`. */
	find(box, test) {
		for (const key of keysOf(box)) {
			const found = this.#cells
				.get(key)
				?.find((other) => overlap(box, other) && test(other))
			if (found) return found
		}
		return undefined
	}
}

export const overlap = (a, b) =>
	a.x < b.x + b.width &&
	b.x < a.x + a.width &&
	a.y < b.y + b.height &&
	b.y < a.y + a.height

function keysOf({ x, y, width, height }) {
	const keys = []
	const cell = (pixels) => Math.floor(pixels / CELL_PIXELS)
	for (let column = cell(x); column <= cell(x + width); column++) {
		for (let row = cell(y); row <= cell(y + height); row++)
			keys.push(column * 4096 + row)
	}
	return keys
}
