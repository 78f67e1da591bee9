import { createStore } from 'zustand/vanilla'
import { Scope } from '../clock/scope.js'
import { Camera } from './camera.js'
import { hiddenBoxes } from './clear-areas.js'
import { MAP_COLORS } from './colors.js'
import {
	accuracyShape,
	describeDot,
	isCrowded,
	isShown,
	trailLooks,
} from './dot-looks.js'
import { Dots } from './dots.js'
import { drawGrid, planGrid } from './grid.js'
import { PinBoard } from './pin-board.js'
import { collection } from './shapes.js'
import { TRAIL_SHARDS, TrailShapes } from './trail-shapes.js'
import { metresPerPixel } from './viewport.js'

/** Bottom first. The grid lies beneath the user's map layers, and the rest above them. */
export const SHAPE_NAMES = [
	'grid',
	'overlay',
	'accuracy',
	...TRAIL_SHARDS,
	'heads',
]

const TICK_MS = 1000
/** The least time between layouts: after a fix, and while the view moves. */
const PINS_AFTER_FIX_MS = 1000
const PINS_AFTER_MOVE_MS = 150
/** A dot hides the end of its trail until it has moved this far. */
const HEAD_SLACK_PIXELS = 4

/**
 * The map as every renderer draws it: `shapes` that lie on the ground, `pins`
 * that stand on it, and a `camera`. It asks for frames only while something
 * moves, and does nothing at all between `stop()` and `start()`.
 */
export class Scene {
	shapes = createStore(() =>
		Object.fromEntries(SHAPE_NAMES.map((name) => [name, collection([])])),
	)
	pins = new PinBoard()
	camera
	#client
	#clock
	#frames
	#shapeIntervalMs
	#dots
	#trails = new TrailShapes()
	#look = { theme: 'light', selectedId: null, talkerId: null }
	#overlayItems = []
	#scope = null
	#frameRequest = null
	#isCrowded = false
	#gridKey

	#pinsDrawnAt = -Infinity
	#pinsDueAt = 0
	#headsDrawnAt = -Infinity
	#headsAreDue = true

	/** `frames` is `{ request, cancel }`. `shapeIntervalMs` is how often the renderer can take new shapes. */
	constructor({ client, clock, frames, shapeIntervalMs, savedView }) {
		this.#client = client
		this.#clock = clock
		this.#frames = frames
		this.#shapeIntervalMs = shapeIntervalMs
		this.#dots = new Dots(client)
		this.camera = new Camera({ saved: savedView, dots: this.#dots })
	}

	start() {
		const { positions, profile, roster } = this.#client
		const scope = new Scope(this.#clock)
		const refresh = () => this.#refresh()
		const listen = (event, listener) => {
			positions.book.on(event, listener)
			scope.add(() => positions.book.off(event, listener))
		}
		this.#scope = scope
		listen('change', (track, timeAdded) => this.#follow(track, timeAdded))
		listen('forget', ({ deviceId }) => this.#drop(deviceId))
		scope.add(roster.store.subscribe(refresh))
		scope.add(profile.store.subscribe(refresh))
		scope.add(
			this.camera.store.subscribe((now, before) =>
				this.#noteCamera(now, before),
			),
		)
		scope.clock.every(TICK_MS, () => this.#tick())
		for (const { id } of this.#dots.values())
			if (!positions.book.tracks.has(id)) this.#drop(id)
		refresh()
	}

	stop() {
		this.#scope?.close()
		this.#scope = null
		if (this.#frameRequest !== null) this.#frames.cancel(this.#frameRequest)
		this.#frameRequest = null
	}

	/** Takes `theme`, `selectedId` and `talkerId`. */
	setLook(change) {
		const before = this.#look
		this.#look = { ...before, ...change }
		if (
			this.#look.theme !== before.theme ||
			this.#look.selectedId !== before.selectedId
		) {
			this.#trails.touchAll()
		}
		this.#headsAreDue = true
		this.#wantPins(0)
	}

	/** Whatever is not a dot or a trail: markers, zones, tools and mesh links. */
	setOverlay({ items, shapes }) {
		this.#overlayItems = items
		this.shapes.setState({ overlay: collection(shapes) })
		this.#wantPins(0)
	}

	#refresh() {
		for (const track of this.#client.positions.book.tracks.values())
			this.#follow(track)
		this.#trails.touchAll()
		this.#headsAreDue = true
		this.#wantPins(0)
	}

	#follow(track, timeAdded) {
		const before = { ...this.#dots.get(track.deviceId) }
		const targetBefore = before.glide?.target
		const dot = this.#dots.follow(track, this.#clock.monotonic())
		if (!dot) return this.#drop(track.deviceId)
		if (timeAdded !== undefined || !before.id)
			this.#trails.touch(dot, timeAdded)
		if (this.camera.following === dot.id && dot.glide.target !== targetBefore)
			this.camera.keepUp()
		this.#wantPins(
			dot.status === before.status ? PINS_AFTER_FIX_MS : PINS_AFTER_MOVE_MS,
		)
	}

	#drop(id) {
		const dot = this.#dots.get(id)
		if (!dot) return
		this.#dots.delete(id)
		this.#trails.remove(dot)
		this.#wantPins(0)
	}

	#noteCamera({ view, following }, before) {
		// Following someone slides the map all the time, and changes little about the labels.
		const isDrifting =
			following &&
			view !== before.view &&
			view.zoom === before.view.zoom &&
			view.bearing === before.view.bearing
		this.#wantPins(isDrifting ? PINS_AFTER_FIX_MS : PINS_AFTER_MOVE_MS)
	}

	/** Ages pass without any event. */
	#tick() {
		const now = this.#client.positions.book.now()
		let isAgeing = false
		for (const dot of this.#dots.values()) {
			const status = dot.track.status(now)
			isAgeing ||=
				status !== dot.status || (status !== 'live' && isShown(dot, this.#look))
			dot.status = status
		}
		if (isAgeing) this.#wantPins(PINS_AFTER_FIX_MS)
		this.#trails.ripen()
		this.#requestFrame()
	}

	#wantPins(afterMs) {
		this.#pinsDueAt = Math.min(this.#pinsDueAt, this.#pinsDrawnAt + afterMs)
		this.#requestFrame()
	}

	#requestFrame() {
		if (!this.#scope || this.#frameRequest !== null) return
		// Later work than this is left for the next tick, so a still map draws no frames.
		const hasWork =
			this.#dots.isGliding ||
			this.#trails.hasOutdated ||
			this.#headsAreDue ||
			this.#pinsDueAt <= this.#clock.monotonic() + PINS_AFTER_MOVE_MS
		if (hasWork)
			this.#frameRequest = this.#frames.request(() => this.#drawFrame())
	}

	#drawFrame() {
		const now = this.#clock.monotonic()
		this.#dots.step(now, metresPerPixel(this.camera.view), (dot, pixels) => {
			this.pins.move(dot.id, dot.drawn)
			dot.slack = (dot.slack ?? 0) + pixels
			// The accuracy circle has nothing to hide behind.
			if (dot.slack > (dot.isOwn ? 0 : HEAD_SLACK_PIXELS))
				this.#headsAreDue = true
		})
		// One slow job a frame, so none of them holds up a glide.
		if (this.#pinsDueAt <= now) this.#drawPins(now)
		else if (
			this.#headsAreDue &&
			now - this.#headsDrawnAt >= this.#shapeIntervalMs
		)
			this.#drawHeads(now)
		else if (this.#trails.hasOutdated) this.#drawBody()
		this.#frameRequest = null
		this.#requestFrame()
	}

	#drawPins(now) {
		this.#pinsDrawnAt = now
		this.#pinsDueAt = Infinity
		this.#headsAreDue = true
		this.camera.keepTeamInView()
		const { view, restingView, following, controls } =
			this.camera.store.getState()
		const dots = [...this.#dots.values()].filter((dot) =>
			isShown(dot, this.#look),
		)
		const isResting = view === restingView
		// Changing it redraws every dot, which is no job for the middle of a drag.
		if (isResting || following) this.#isCrowded = isCrowded(dots, view)
		const moment = {
			now: this.#client.positions.book.now(),
			bearing: view.bearing,
			crowded: this.#isCrowded,
		}
		const dotItems = dots.map((dot) => describeDot(dot, this.#look, moment))
		this.pins.arrange(
			[...this.#overlayItems, ...dotItems],
			view,
			isResting ? hiddenBoxes(controls, view) : undefined,
		)

		const grid = planGrid(view, this.#client.profile.store.getState().units)
		const color = MAP_COLORS[this.#look.theme].grid
		if (grid.key + color === this.#gridKey) return
		this.#gridKey = grid.key + color
		this.shapes.setState({ grid: drawGrid(grid, color) })
	}

	#drawHeads(now) {
		this.#headsDrawnAt = now
		this.#headsAreDue = false
		for (const dot of this.#dots.values()) dot.slack = 0
		const own = this.#dots.get(this.#client.positions.ownTrack.deviceId)
		this.shapes.setState({
			heads: this.#trails.drawHeads(
				this.#trailSeconds(),
				trailLooks(this.#dots, this.#look),
			),
			accuracy: accuracyShape(own, this.#look),
		})
	}

	#drawBody() {
		this.shapes.setState(
			this.#trails.drawBody(
				this.#trailSeconds(),
				trailLooks(this.#dots, this.#look),
			),
		)
		this.#headsAreDue = true
	}

	#trailSeconds() {
		return this.#client.profile.store.getState().trailMinutes * 60
	}
}
