import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { overlap } from './box-index.js'
import { layOutLabels } from './labels.js'
import { projectorFor } from './viewport.js'

/** Half of a 48-pixel target. */
const TOUCH_RADIUS = 24
const LABEL_TOUCH_PADDING = 6
/** Each pin is a view, and a phone moves a few hundred of those smoothly. */
const VIEW_BUDGET = 250

/**
 * All that stands upright on the map: dots, markers and labels. What they look
 * like is in `store`, and changes seldom. Where they are goes straight to
 * whoever watches each one, frame by frame, with no render in between.
 */
export class PinBoard {
	store = createStore(() => ({ pins: [] }))
	/** By pin id: `{ pin, place, drawn, signature }`, where `place()` is where it is drawn now. */
	#entries = new Map()
	#layout = new Map()
	#watchers = new Map()

	/** `items` are `{ pin, point, place?, line?, radius, huddles?, insists? }`. */
	arrange(items, view, hidden) {
		const project = projectorFor(view)
		const ranked = items
			.map((item) => Object.assign(project(item.point), item))
			.sort((a, b) => a.pin.rank - b.pin.rank)
		this.#layout = layOutLabels(ranked, { ...view, hidden }, this.#layout)

		const before = this.#entries
		this.#entries = new Map()
		for (const { pin, point, place } of items) {
			const held = before.get(pin.id)
			this.#entries.set(pin.id, {
				pin,
				place: place ?? (() => point),
				drawn: held?.drawn,
				signature: held?.signature,
			})
			if (!place && held && held.place() !== point) this.move(pin.id, point)
		}
		const pins = this.#worthAView(items).map(({ pin }) => this.#labelled(pin))
		if (!shallow(pins, this.store.getState().pins))
			this.store.setState({ pins })
	}

	/** Past the budget, first those far off screen go without, and then those hidden in a huddle. */
	#worthAView(items) {
		if (items.length <= VIEW_BUDGET) return items
		const near = items.filter(({ pin }) => this.#layout.has(pin.id))
		if (near.length <= VIEW_BUDGET) return near
		return near.filter(
			({ pin, insists }) =>
				insists || this.#layout.get(pin.id).leaderId === pin.id,
		)
	}

	/** The same object for as long as the pin looks the same, so React skips it. */
	#labelled(pin) {
		const entry = this.#entries.get(pin.id)
		const next = { ...pin, label: this.#layout.get(pin.id)?.label ?? null }
		const signature = JSON.stringify(next)
		if (signature !== entry.signature)
			Object.assign(entry, { signature, drawn: next })
		return entry.drawn
	}

	placeOf(id) {
		return this.#entries.get(id)?.place()
	}

	/** Calls `draw(point)` now, and whenever the pin moves. */
	watch(id, draw) {
		this.#watchers.set(id, draw)
		const point = this.placeOf(id)
		if (point) draw(point)
		return () => {
			if (this.#watchers.get(id) === draw) this.#watchers.delete(id)
		}
	}

	move(id, point) {
		this.#watchers.get(id)?.(point)
	}

	/** For a renderer that places pins in screen pixels, once the view has moved. */
	redrawAll() {
		for (const [id, draw] of this.#watchers) {
			const point = this.placeOf(id)
			if (point) draw(point)
		}
	}

	/** The pins that a tap means: the nearest, with the rest of its huddle, or the one whose label was hit. */
	pinsAt(point, view, { labels = true } = {}) {
		const project = projectorFor(view)
		const tap = project(point)
		const finger = {
			x: tap.x - LABEL_TOUCH_PADDING,
			y: tap.y - LABEL_TOUCH_PADDING,
			width: 2 * LABEL_TOUCH_PADDING,
			height: 2 * LABEL_TOUCH_PADDING,
		}
		let best = { pixels: TOUCH_RADIUS }
		for (const { pin, place } of this.#entries.values()) {
			if (pin.inert) continue
			const { x, y } = project(place())
			const label = labels && this.#layout.get(pin.id)?.label
			const onLabel =
				label && overlap(finger, { ...label, x: x + label.x, y: y + label.y })
			const pixels = Math.min(
				Math.hypot(x - tap.x, y - tap.y),
				onLabel ? TOUCH_RADIUS / 2 : Infinity,
			)
			if (pixels < best.pixels) best = { pixels, id: pin.id }
		}
		if (!best.id) return []
		const others =
			this.#layout.get(best.id)?.memberIds.filter((id) => id !== best.id) ?? []
		return [best.id, ...others].map((id) => this.#entries.get(id).pin)
	}
}
