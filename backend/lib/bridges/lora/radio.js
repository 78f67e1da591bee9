import { openRadioPort } from './radio-port.js'
import { Replies } from './replies.js'

const REDIAL_MS = 3000
/** Every write of its settings restarts a radio, so one that refuses is rarely asked again. */
const RETRY_REFUSED_MS = 10 * 60_000
/** A pulled cable may give no sign until the next write, on a serial port too. */
export const CHECK_MS = 10_000
/** More chores than this means that the radio is talking faster than it answers. */
const MAX_WAITING_JOBS = 64

/**
 * Keeps one radio connected and set up for a plan, `{ transmit, privateChannel? }`.
 * Its state is searching, applying or ready; `problem` says what a ready radio did not do.
 */
export class Radio {
	state = 'searching'
	problem
	/** How other radios know this one. */
	radioId
	#options
	#plan
	#session
	#cancelRedial
	#closed = false

	/** `heard` takes text, position and garbage. */
	constructor({ address, Driver, plan, clock, heard, onChange, onFailure }) {
		this.#options = { address, Driver, clock, heard, onChange, onFailure }
		this.#plan = plan
		this.#dial()
	}

	get canSend() {
		return this.state === 'ready' && this.#plan.transmit && !this.problem
	}

	get maxTextBytes() {
		return this.#session?.driver.maxTextBytes
	}

	/** Resolves when the radio has been told, or at once if it is away. */
	async setPlan(plan) {
		this.#plan = plan
		if (this.state === 'searching') return
		this.#setState('applying')
		await this.#configure()
	}

	/** Resolves true if the radio took the text. */
	async send(text) {
		const plan = this.#plan
		let sent = false
		await this.#run(async (driver) => {
			// The mode may have changed while this waited its turn.
			if (!this.canSend || plan !== this.#plan) return
			await driver.sendText(text, this.#options.clock.now())
			sent = true
		})
		return sent
	}

	close() {
		this.#closed = true
		this.#cancelRedial?.()
		this.#session?.port.close()
	}

	async #dial() {
		const { address, Driver, clock, heard } = this.#options
		const session = { replies: new Replies(clock), waiting: 0 }
		session.jobs = Promise.resolve()
		session.driver = new Driver({
			replies: session.replies,
			write: (bytes) => session.port.write(bytes),
			heard: {
				garbage: heard.garbage,
				text: (message) => this.#isCurrent(session) && heard.text(message),
				position: (fix) => this.#isCurrent(session) && heard.position(fix),
				restart: () => session.port.close(),
				followUp: (job) => session.waiting < MAX_WAITING_JOBS && this.#run(job),
			},
		})
		try {
			session.port = await openRadioPort(address, {
				onData: (bytes) => session.driver.receive(bytes),
				onClose: (error) => this.#end(session, error),
			})
		} catch (error) {
			return this.#end(session, error)
		}
		this.#session = session
		if (this.#closed) return session.port.close()
		session.cancelChecks = clock.every(CHECK_MS, () => {
			if (session.waiting === 0) this.#run((driver) => driver.check())
		})
		this.#configure()
	}

	#end(session, error) {
		this.#session = undefined
		session.cancelChecks?.()
		session.cancelRetry?.()
		session.replies.abandon(new Error('the radio is gone'))
		if (this.#closed) return
		if (error) this.#options.onFailure(error)
		this.#setState('searching')
		const { clock } = this.#options
		this.#cancelRedial = clock.after(REDIAL_MS, () => this.#dial())
	}

	/** False while the radio may still be on the channel of an earlier plan. */
	#isCurrent(session) {
		return session.plan === this.#plan
	}

	#configure() {
		const session = this.#session
		return this.#run(async (driver) => {
			const plan = (session.plan = this.#plan)
			session.cancelRetry?.()
			const { radioId, problem } = await driver.configure(plan)
			this.radioId = radioId
			if (plan !== this.#plan) {
				this.#configure()
				return
			}
			this.#setState('ready', problem)
			if (problem !== 'refused') return
			session.cancelRetry = this.#options.clock.after(RETRY_REFUSED_MS, () =>
				this.#configure(),
			)
		})
	}

	/** One exchange at a time. A failed one ends the connection, and the redial starts afresh. */
	#run(job) {
		const session = this.#session
		if (!session) return undefined
		session.waiting++
		session.jobs = session.jobs
			.then(() => session === this.#session && job(session.driver))
			.catch((error) => session.port.close(error))
			.then(() => session.waiting--)
		return session.jobs
	}

	#setState(state, problem) {
		this.state = state
		this.problem = problem
		this.#options.onChange()
	}
}
