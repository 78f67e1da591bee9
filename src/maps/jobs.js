/** How long work may hold the thread before the screen gets a turn. */
const BUSY_MS = 50

/** Imports, uploads and saves in progress, each shown as a layer until it ends. */
export class Jobs {
	#clock
	#onChange
	#jobs = new Map()

	constructor({ clock, onChange }) {
		this.#clock = clock
		this.#onChange = onChange
	}

	list = () => [...this.#jobs.values()].map(({ layer }) => layer)
	has = (id) => this.#jobs.has(id)

	/**
	 * Resolves to what `work({ signal, stage, pause })` gives, or to undefined if it was cancelled.
	 * `stage(activity)` names the next step, and returns the function that takes its progress.
	 */
	run(layer, work) {
		const job = { layer, control: new globalThis.AbortController() }
		const { signal } = job.control
		const update = (fields) => {
			job.layer = { ...job.layer, state: 'downloading', ...fields }
			this.#onChange()
		}
		const stage = (activity) => {
			update({ activity, progressPct: 0 })
			return (share) => {
				const progressPct = Math.min(100, Math.floor(share * 100))
				if (progressPct > job.layer.progressPct) update({ progressPct })
			}
		}
		this.#jobs.set(layer.id, job)
		job.ended = work({ signal, stage, pause: this.#pauser(signal) })
			.catch((error) => {
				if (!signal.aborted) throw error
			})
			.finally(() => {
				this.#jobs.delete(layer.id)
				this.#onChange()
			})
		return job.ended
	}

	/** A function to await between steps. It throws once the job is cancelled. */
	#pauser(signal) {
		let busySince = this.#clock.monotonic()
		let resume
		signal.addEventListener('abort', () => resume?.())
		return async () => {
			if (!signal.aborted && this.#clock.monotonic() - busySince > BUSY_MS) {
				await new Promise((resolve) => this.#clock.after(1, (resume = resolve)))
				busySince = this.#clock.monotonic()
			}
			if (signal.aborted) throw new Error('Cancelled')
		}
	}

	async cancel(id) {
		const job = this.#jobs.get(id)
		job?.control.abort()
		await job?.ended
	}

	cancelAll = () =>
		Promise.all([...this.#jobs.keys()].map((id) => this.cancel(id)))
}
