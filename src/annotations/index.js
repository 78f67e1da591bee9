import { createStore } from 'zustand/vanilla'
import { UserError } from '../errors.js'
import { parseField } from '../profile/fields.js'
import { KINDS } from './fields.js'
import { nextUpdatedAt, supersedes } from './versions.js'
import { watchZones } from './zone-alerts.js'

const PREFIX = 'annotations/'

async function readAll(data) {
	return data.getMany(await data.keys(PREFIX))
}

/**
 * Markers and zones. One made before the phone has a team is private: it stays
 * with the device, and goes to a team only when its user shares it.
 */
export async function createAnnotations(context) {
	const { clock, deviceData, inbox, outbox, team, teamData } = context
	const { deviceId } = context.profile.store.getState()
	const saved = [...(await readAll(deviceData)), ...(await readAll(teamData))]
	/** The winning version of each, tombstones included. */
	const records = new Map(
		saved.filter(Boolean).map((record) => [record.id, record]),
	)
	const store = createStore(listRecords)
	let lastChange = Promise.resolve()

	function listRecords() {
		const live = [...records.values()]
			.filter(({ deleted }) => !deleted)
			.sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1))
		return {
			markers: live.filter(({ kind }) => kind === 'marker'),
			zones: live.filter(({ kind }) => kind === 'geofence'),
		}
	}

	/** One change at a time, so each is judged against what is really stored. */
	const inTurn =
		(change) =>
		(...args) => {
			const result = lastChange.then(() => change(...args))
			lastChange = result.catch(() => {})
			return result
		}

	function show(changed) {
		const before = changed.map(({ id }) => records.get(id))
		for (const record of changed) records.set(record.id, record)
		store.setState(listRecords())
		changed.forEach((record, i) => {
			const { title, lat, lon } = record.deleted ? (before[i] ?? {}) : record
			if (record.kind === 'marker' && title !== undefined) {
				context.emit('marker', {
					id: record.id,
					title,
					lat,
					lon,
					deleted: record.deleted,
				})
			}
		})
	}

	async function commit(record) {
		const key = PREFIX + record.id
		if (record.isPrivate) {
			await (record.deleted
				? deviceData.delete(key)
				: deviceData.set(key, record))
		} else {
			const body = parseField(KINDS[record.kind].body, record)
			await Promise.all([
				teamData.set(key, record),
				deviceData.delete(key),
				outbox.publish(record.kind, body, { slot: key }),
			])
		}
		show([record])
	}

	function existing(id) {
		const held = records.get(id)
		if (held && !held.deleted) return held
		const name = held?.kind === 'geofence' ? 'zone' : 'marker'
		throw new UserError('annotation_gone', `That ${name} has been deleted`)
	}

	const revision = (held) => ({
		editorId: deviceId,
		updatedAt: nextUpdatedAt(clock.now(), held),
	})

	const saver = (kind) =>
		inTurn(async (input, { share = team.store.getState().joined } = {}) => {
			const held = input.id ? existing(input.id) : undefined
			const fields = parseField(KINDS[kind].input, { ...held, ...input })
			const record = {
				...(held ?? {
					id: context.newId(),
					kind,
					authorId: deviceId,
					createdAt: Math.round(clock.now()),
					deleted: false,
					isPrivate: !share,
				}),
				...fields,
				...revision(held),
			}
			await commit(record)
			return record.id
		})

	const receiver = (kind) =>
		inTurn(async (items) => {
			const winners = new Map()
			for (const { sender, body } of items) {
				const record = { ...body, kind, editorId: sender }
				if (supersedes(record, winners.get(body.id) ?? records.get(body.id))) {
					winners.set(body.id, record)
				}
			}
			if (!winners.size) return
			await Promise.all(
				[...winners].map(([id, record]) => teamData.set(PREFIX + id, record)),
			)
			show([...winners.values()])
		})

	for (const [kind, { body }] of Object.entries(KINDS)) {
		inbox.handle(kind, body, receiver(kind))
	}
	watchZones({ context, store })

	return {
		store,
		saveMarker: saver('marker'),
		saveZone: saver('geofence'),
		remove: inTurn(async (id) => {
			const held = records.get(id)
			if (!held || held.deleted) return
			const { kind, isPrivate = false } = held
			await commit({ id, kind, isPrivate, deleted: true, ...revision(held) })
		}),
		/** Answers "share these with the team?" for private markers and zones. */
		decideSharing: inTurn(async (ids, share) => {
			for (const id of ids) {
				await commit({ ...existing(id), isPrivate: !share, wasOffered: true })
			}
		}),
	}
}
