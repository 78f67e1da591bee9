import { toast } from '@/ui/overlay-store'

/** A page cannot open the browser's settings, so it says where they are. */
export function openSettings() {
	toast(
		'Allow it in your browser',
		'Open the site settings beside the address, change the permission, and reload.',
	)
}
