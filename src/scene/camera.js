import { createStore } from 'zustand/vanilla'
import { distance } from '../geo/sphere.js'
import { boundsOf } from '../geo/bounds.js'
import { clearAreas, middleArea, NO_CONTROLS } from './clear-areas.js'
import { GLIDE_MS } from './glide.js'
import { centreOn, clampZoom, fitBox, projectorFor } from './viewport.js'

export const WHOLE_TEAM = 'team'
const WHOLE_WORLD = { lat: 30, lon: -60, zoom: 0.8, bearing: 0 }
/** About a kilometre across a phone. */
const CLOSE_ZOOM = 15
const CLOSEST_TEAM_ZOOM = 16
const CLOSEST_BOX_ZOOM = 18
const MOVE_MS = 450
/** A flight over more screens than this is a blur that loads every tile on the way. */
const MAX_FLIGHT_SCREENS = 3
/** A phone this far from its whole team is watching from elsewhere, and would shrink them to a speck. */
const AWAY_METRES = 100_000
/** Closer to an edge or a control than this, a dot counts as out of view. */
const EDGE_PIXELS = 20
const MIN_PINCH_ZOOM = 0.1

/** Decides where the map looks. The renderer moves it, and reports where it is. */
export class Camera {
	/** `view` changes with every frame of a move, `restingView` after it. `following` is a dot's id, WHOLE_TEAM or null. */
	store
	#dots
	#move
	/** Where the last command leads, until the user takes over. */
	#goal
	#zoomAtTouch

	#framedCount = 0
	#awaitsFirstFix = false
	#whenReady

	constructor({ saved, dots }) {
		const { following = WHOLE_TEAM, ...view } = {
			...WHOLE_WORLD,
			width: 0,
			height: 0,
			...saved,
		}
		this.store = createStore(() => ({
			view,
			restingView: view,
			following,
			controls: NO_CONTROLS,
		}))
		this.#dots = dots
	}

	get view() {
		return this.store.getState().view
	}

	get following() {
		return this.store.getState().following
	}

	/** `move(view, { ms, even })` is the renderer's. Returns the function that detaches it. */
	attach(move) {
		this.#move = move
		this.#start()
		return () => (this.#move = undefined)
	}

	/** The renderer's report that a finger or a mouse has begun to move the map. */
	touched() {
		this.#zoomAtTouch ??= this.view.zoom
		this.#goal = undefined
	}

	moved(change, { resting } = {}) {
		const view = { ...this.view, ...change }
		this.store.setState(resting ? { view, restingView: view } : { view })
		if (!resting || this.#zoomAtTouch === undefined) return
		const pinched = Math.abs(view.zoom - this.#zoomAtTouch) > MIN_PINCH_ZOOM
		this.#zoomAtTouch = undefined
		// Zooming in on someone is still following them. Dragging away is not.
		if (pinched && this.following !== WHOLE_TEAM) this.keepUp()
		else this.release()
	}

	resized({ width, height }) {
		// A hidden tab may be laid out with no size.
		if (!width || !height) return
		this.moved({ width, height }, { resting: this.#zoomAtTouch === undefined })
		this.#start()
	}

	follow(following) {
		this.store.setState({ following })
		this.#zoomAtTouch = undefined
		this.#framedCount = 0
		const dot = this.#followedDot()
		this.#awaitsFirstFix = !dot
		if (dot) this.#go(this.#closeOn(dot.glide.target))
		else this.keepUp()
	}

	release() {
		this.store.setState({ following: null })
	}

	/** Moves with whoever is followed. */
	keepUp() {
		if (!this.#isReady() || this.#zoomAtTouch !== undefined) return
		if (this.following === WHOLE_TEAM) return this.#frameTeam()
		const dot = this.#followedDot()
		if (!dot) return
		if (this.#awaitsFirstFix) this.follow(dot.id)
		else this.#go(this.#centred(dot.glide.target), { ms: GLIDE_MS, even: true })
	}

	keepTeamInView() {
		// Someone who is reading a sheet does not want the map to zoom out behind it.
		if (this.following === WHOLE_TEAM && !this.#controls().sheet) this.keepUp()
	}

	/** Takes any of the sizes in `NO_CONTROLS`. */
	avoid(change) {
		this.store.setState({ controls: { ...this.#controls(), ...change } })
		if ('sheet' in change && this.following !== WHOLE_TEAM) this.keepUp()
	}

	show(point) {
		this.release()
		this.#go(this.#closeOn(point))
	}

	/** Moves only if the point is off screen or under a sheet. */
	reveal(point) {
		if (this.#isClear(point, 2 * EDGE_PIXELS)) return

		if (this.following === WHOLE_TEAM) this.release()
		if (!this.following) this.#go(this.#centred(point))
	}

	showBox(box, { minZoom } = {}) {
		this.release()
		const go = () => this.#fit(box, { minZoom, maxZoom: CLOSEST_BOX_ZOOM })
		if (this.#isReady()) go()
		else this.#whenReady = go
	}

	zoomBy(steps) {
		if (this.following === WHOLE_TEAM) this.release()
		this.#adjust({ zoom: clampZoom(this.#base().zoom + steps) })
	}

	faceNorth() {
		this.#adjust({ bearing: 0 })
	}

	#isReady() {
		return Boolean(this.#move && this.view.width)
	}

	#start() {
		if (!this.#isReady()) return
		this.#whenReady?.()
		this.#whenReady = undefined
		this.keepUp()
	}

	#adjust(change) {
		const view = { ...this.#base(), ...change }
		const dot = this.#followedDot()
		this.#go(dot ? this.#centred(dot.glide.target, view) : view)
	}

	#frameTeam() {
		const dots = [...this.#dots.values()].filter(
			({ status }) => status !== 'hidden',
		)
		const others = dots
			.filter(({ isOwn }) => !isOwn)
			.map(({ glide }) => glide.target)
		const own = dots.find(({ isOwn }) => isOwn)?.glide.target
		const isAway =
			own &&
			others.length &&
			others.every((point) => distance(own, point) > AWAY_METRES)
		const points = own && !isAway ? [own, ...others] : others
		// The map holds still until someone joins, or walks to its edge.
		if (
			points.length === this.#framedCount &&
			points.every((point) => this.#isClear(point, EDGE_PIXELS))
		)
			return
		this.#framedCount = points.length
		if (!points.length) return
		const maxZoom = points.length > 1 ? CLOSEST_TEAM_ZOOM : CLOSE_ZOOM
		this.#fit(boundsOf(points), { maxZoom })
	}

	#fit(box, limits) {
		const [above, between] = clearAreas(this.#controls()).map((insets) =>
			fitBox(this.#base(), box, { insets, ...limits }),
		)
		this.#go(above.zoom > between.zoom ? above : between)
	}

	#followedDot() {
		return this.#dots.get(this.following)
	}

	#base() {
		const { width, height } = this.view
		return { ...this.view, ...this.#goal, width, height }
	}

	#controls() {
		return this.store.getState().controls
	}

	#isClear(point, margin) {
		const view = this.#base()
		const { x, y } = projectorFor(view)(point)
		return clearAreas(this.#controls(), margin).some(
			({ top, right, bottom, left }) =>
				x >= left &&
				y >= top &&
				x <= view.width - right &&
				y <= view.height - bottom,
		)
	}

	#centred(point, view = this.#base()) {
		return centreOn(view, point, middleArea(this.#controls()))
	}

	#closeOn(point) {
		const view = this.#base()
		return this.#centred(point, {
			...view,
			zoom: Math.max(view.zoom, CLOSE_ZOOM),
		})
	}

	#go(goal, { ms = MOVE_MS, even = false } = {}) {
		if (!this.#isReady()) return
		const { width, height, zoom } = this.view
		const { x, y } = projectorFor(this.view)(goal)
		const isFar =
			Math.abs(goal.zoom - zoom) > 2 * MAX_FLIGHT_SCREENS ||
			Math.hypot(x - width / 2, y - height / 2) >
				MAX_FLIGHT_SCREENS * Math.max(width, height)
		this.#zoomAtTouch = undefined
		this.#goal = goal
		this.#move(goal, { ms: isFar ? 0 : ms, even })
	}
}
