import { LinkBanner } from '@/features/link/LinkBanner'
import { Screen } from '@/ui'

export default function MapTab() {
	return <Screen title="Map" banner={<LinkBanner floating />} />
}
