import { describeDelivery } from '@core/chat/delivery'
import CheckCheck from 'lucide-react-native/icons/check-check'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { size, space } from '@/theme'
import { Avatar, confirm, Icon, IconButton, Row, showError, Text } from '@/ui'
import { RECEIPTS } from './receipts'

export function DeliveryDetails({ message }) {
	const { roster } = useClient()
	const members = useStore(roster.store, (state) => state.members)
	const { have, waiting } = describeDelivery(message, members)
	const { icon, label, meaning } = RECEIPTS[message.state]
	const total = have.length + waiting.length

	async function remove({ deviceId, label }) {
		const confirmed = await confirm({
			title: `Remove ${label} from the team list?`,
			message:
				'They no longer count as missing a message, until they are heard from again. To keep them from reading, change the passphrase.',
			confirmLabel: 'Remove',
			destructive: true,
		})
		if (confirmed) await roster.remove(deviceId)
	}

	return (
		<>
			<View style={styles.summary}>
				<Icon
					icon={icon}
					color={message.state === 'failed' ? 'danger' : 'primary'}
				/>
				<View style={styles.fill}>
					<Text variant="label" testID="delivery-count">
						{label}
						{total > 0 && ` · ${have.length} of ${total}`}
					</Text>
					<Text variant="caption" color="muted">
						{meaning}
					</Text>
				</View>
			</View>
			{waiting.map((member) => (
				<MemberRow
					key={member.deviceId}
					member={member}
					value="Not confirmed"
					testID="delivery-waiting"
					trailing={
						<IconButton
							icon={UserMinus}
							color="muted"
							label={`Remove ${member.label} from the team list`}
							onPress={() => remove(member).catch(showError)}
						/>
					}
				/>
			))}
			{have.map((member) => (
				<MemberRow
					key={member.deviceId}
					member={member}
					value="Has it"
					testID="delivery-has"
					trailing={
						<Icon icon={CheckCheck} color="success" style={styles.tick} />
					}
				/>
			))}
		</>
	)
}

function MemberRow({ member: { label, callsign, color }, ...row }) {
	return (
		<Row
			title={label}
			leading={<Avatar callsign={callsign} color={color} size={32} />}
			{...row}
		/>
	)
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	summary: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.md,
		paddingTop: space.xl,
		paddingBottom: space.sm,
	},
	tick: { width: size.target, alignItems: 'center' },
})
