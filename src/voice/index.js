import { createStore } from 'zustand/vanilla'
import { TEXTS } from '../texts.js'
import { MAX_TALK_MS } from './limits.js'
import { Listener, UNNAMED_TALKER } from './listener.js'
import { Turn } from './turn.js'

/** Long enough to read after a quick tap. */
const REASON_LINGER_MS = 3000
const TIME_UP = `A transmission ends after ${MAX_TALK_MS / 1000} seconds`

const REASONS = {
	disconnected: () => TEXTS.noNode,
	denied: () => TEXTS.microphoneDenied,
	busy: (talker) => TEXTS.channelBusy(talker.callsign),
	weak: () => TEXTS.linkTooWeak,
	unavailable: () => TEXTS.audioUnavailable,
}

/** Push-to-talk: the button's state, and why a press was refused. */
export async function createVoice({
	ports,
	clock,
	link,
	features,
	...context
}) {
	const { audio } = ports
	const meter = createStore(() => ({ level: 0 }))
	const store = createStore(() => ({
		state: 'idle',
		talkerId: null,
		talker: null,
		lastHeard: null,
		reason: null,
		/** Who holds the floor against a press, heard yet or not. */
		busyWith: null,
		startedAt: null,
		secondsLeft: null,
		muted: false,
		linkQuality: 'good',
	}))
	let turn
	let presses = 0
	let isPressed = false
	/** Pressed by a tap, with no finger to lift. */
	let isLatched = false
	let isBlocked = false
	/** Why the last press was blocked, for as long as that is shown. */
	let refusal = null
	let cancelLinger

	const setLevel = (level) => meter.setState({ level })
	const listener = new Listener({
		clock,
		play: (samples) =>
			audio?.play(
				store.getState().muted ? new Int16Array(samples.length) : samples,
			),
		onChange: publish,
		onLevel: (level) => turn || setLevel(level),
		onHeard({ talker, playsFrom, playsUntil }) {
			const heard = labelled(talker)
			store.setState({ lastHeard: { ...heard, at: clock.now() } })
			context.emit('heard', { ...heard, playsFrom, playsUntil })
		},
	})

	/** The roster tells apart two teammates who share a callsign. */
	function labelled(talker) {
		const member = features.roster.store.getState().members[talker.deviceId]
		return member?.callsign === talker.callsign
			? { ...talker, callsign: member.label }
			: talker
	}

	function publish() {
		const { audible } = listener
		const talker = audible ? labelled(audible.talker) : null
		const busyWith = refusal?.cause === 'busy' && labelled(refusal.talker)
		const listening = audible ? 'receiving' : 'idle'
		store.setState({
			state: isBlocked ? 'blocked' : (turn?.state ?? listening),
			talkerId: talker?.deviceId ?? null,
			talker: talker?.callsign ?? null,
			reason: refusal && REASONS[refusal.cause](labelled(refusal.talker)),
			busyWith: isBlocked && busyWith ? busyWith.callsign : null,
			startedAt: (turn ?? audible)?.startedAt ?? null,
			secondsLeft: turn?.secondsLeft ?? null,
		})
	}

	function block(cause, talker) {
		refusal = { cause, talker: talker ?? UNNAMED_TALKER }
		isBlocked = true
		publish()
		if (!isPressed || isLatched) release()
	}

	function unblock() {
		isBlocked = false
		cancelLinger = clock.after(REASON_LINGER_MS, () => {
			refusal = null
			publish()
		})
		publish()
	}

	function onStop(cause, talker) {
		turn = undefined
		if (cause in REASONS) return block(cause, talker)
		if (cause === 'time') context.notify(TIME_UP)
		if (isLatched) release()
		publish()
	}

	function press() {
		if (isPressed) return
		isPressed = true
		if (turn) return turn.resume()
		cancelLinger?.()
		refusal = null
		if (!link.isConnected) return block('disconnected')
		if (listener.floorHolder) return block('busy', listener.floorHolder)
		if (!audio) return block('unavailable')
		turn = new Turn({
			press: ++presses,
			audio,
			link,
			clock,
			onChange: publish,
			onLevel: setLevel,
			onStop,
		})
		turn.start()
		publish()
	}

	function release() {
		isPressed = isLatched = false
		if (isBlocked) unblock()
		else turn?.release()
	}

	/** For a lock screen or a screen reader, which give taps and no holds. */
	function toggle(start = !isPressed) {
		if (!start) return release()
		isLatched ||= !isPressed
		press()
	}

	const turnFor = ({ press }) => (turn?.press === press ? turn : undefined)
	link.on('floor_granted', (answer) => turnFor(answer)?.grant())
	link.on('floor_kept', (answer) => turnFor(answer)?.heardFromNode())
	link.on('floor_denied', (answer) =>
		turnFor(answer)?.deny(answer.reason, answer.talker),
	)
	link.on('talk_started', ({ talker }) => {
		listener.start(talker)
		if (talker && refusal?.talker === UNNAMED_TALKER) refusal.talker = talker
		publish()
	})
	link.on('talk_audio', (block) => listener.push(block))
	link.on('talk_ended', () => listener.end())
	link.on('voice_link', ({ quality }) =>
		store.setState({ linkQuality: quality }),
	)
	link.onDisconnected(() => {
		turn?.stop('disconnected')
		listener.end()
		store.setState({ linkQuality: 'good' })
	})

	return {
		store,
		meter,
		press,
		release,
		toggle,
		/** Lasts until the app closes, so that nobody starts the next day deaf. */
		setMuted: (muted) => store.setState({ muted }),
		close: () => turn?.stop(),
	}
}
