import { createBatctl, runTool } from '../batctl/index.js'

const BELOW_ANY_RADIO_DBM = -150

/** The signal in dBm of each station in the output of `iw dev X station dump`. */
export function parseStationSignals(dump) {
	return dump
		.split(/^Station /m)
		.slice(1)
		.map(
			(station) =>
				/^\s*signal avg:\s*(-\d{1,3})\b/m.exec(station) ??
				/^\s*signal:\s*(-\d{1,3})\b/m.exec(station),
		)
		.filter(Boolean)
		.map(([, dbm]) => Number(dbm))
		.filter((dbm) => dbm < 0 && dbm > BELOW_ANY_RADIO_DBM)
}

/**
 * Whether the mesh radio has neighbours, and the signal of the strongest.
 * Only the interfaces that batman-adv uses are asked: the others serve phones.
 */
export async function readMeshRadio(run = runTool) {
	const neighbours = await createBatctl({ run }).neighbours()
	if (!neighbours) return undefined
	const interfaces = new Set(
		neighbours.map((each) => each.interface).filter(Boolean),
	)
	const dumps = await Promise.all(
		[...interfaces].map((name) => run('iw', ['dev', name, 'station', 'dump'])),
	)
	const signals = dumps.flatMap((dump) => parseStationSignals(dump ?? ''))
	return {
		halow: neighbours.length > 0 ? 'linked' : 'alone',
		rssiDbm: signals.length > 0 ? Math.max(...signals) : null,
	}
}
