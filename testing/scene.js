import { Scene } from '../src/scene/scene.js'

export const FRAME_MS = 1000 / 60
export const PHONE_SCREEN = { width: 390, height: 780 }

/** A running scene whose frames come from `clock`, with a renderer that moves its camera at once. */
export function startScene(
	client,
	clock,
	{ savedView, frameMs = FRAME_MS } = {},
) {
	const counts = { frames: 0 }
	const frames = {
		request: (draw) =>
			clock.after(frameMs, () => {
				counts.frames++
				draw()
			}),
		cancel: (cancel) => cancel(),
	}
	const scene = new Scene({
		client,
		clock,
		frames,
		shapeIntervalMs: 80,
		savedView,
	})
	const { camera } = scene
	camera.resized(PHONE_SCREEN)
	camera.attach(({ lat, lon, zoom, bearing }) =>
		camera.moved({ lat, lon, zoom, bearing }, { resting: true }),
	)
	scene.start()
	return Object.assign(scene, { counts })
}
