import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'

export const RECEIPTS = {
	queued: {
		icon: Clock,
		label: 'Queued',
		meaning: 'It goes out as soon as a node takes it',
	},
	sent: {
		icon: Check,
		label: 'Sent',
		meaning: 'A node has it. No teammate has confirmed yet',
	},
	delivered: {
		icon: CheckCheck,
		label: 'Delivered',
		meaning: 'It is on a teammate’s phone, read or not',
	},
	failed: {
		icon: CircleAlert,
		label: 'Not sent',
		meaning: 'The node did not take it',
	},
}
