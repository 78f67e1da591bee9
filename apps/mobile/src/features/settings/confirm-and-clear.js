import { eraseCaches } from '@/platform/erase-caches'
import { dismissAllNotifications } from '@/platform/notifications'
import { confirm, toast } from '@/ui'

/** Asks, then erases the client's data and the traces that the system keeps of it. */
export async function confirmAndClear(clearClient) {
	const agreed = await confirm({
		title: 'Clear all data?',
		message:
			'This erases the callsign, team keys, messages, photos, markers and maps on this phone, and cannot be undone. Teammates keep their copies.',
		confirmLabel: 'Clear all data',
		destructive: true,
	})
	if (!agreed) return
	// One failure must not keep the rest from being erased.
	const results = [
		...(await Promise.allSettled([clearClient()])),
		...(await Promise.allSettled([eraseCaches(), dismissAllNotifications()])),
	]
	const failure = results.find(({ status }) => status === 'rejected')
	if (failure) toast('Some data could not be cleared', failure.reason.message)
}
