import RadioTower from 'lucide-react-native/icons/radio-tower'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { Row, Sheet } from '@/ui'
import { describeSize, joinFacts } from './describe-layer'

export function DestinationSheet({ picked, onChoose, onClose }) {
	return (
		<Sheet
			open
			onClose={onClose}
			title="Import to"
			subtitle={joinFacts(
				picked.name,
				describeSize({ sizeBytes: picked.size }),
			)}
		>
			<Row
				icon={Smartphone}
				title="This phone"
				subtitle="Only for you. Works with no node"
				chevron
				onPress={() => onChoose('phone')}
				testID="import-to-phone"
			/>
			<Row
				icon={RadioTower}
				title="The node"
				subtitle="For the whole team"
				chevron
				onPress={() => onChoose('node')}
				testID="import-to-node"
			/>
		</Sheet>
	)
}
