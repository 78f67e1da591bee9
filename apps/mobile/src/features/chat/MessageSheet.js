import { isUnsent } from '@core/chat/own-messages'
import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import { StyleSheet } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { space } from '@/theme'
import { confirm, Row, Sheet, showError, Text, toast } from '@/ui'
import { DeliveryDetails } from './DeliveryDetails'
import { formatMoment } from './format-time'
import { useTransfer } from './PhotoPart'
import { useSender } from './use-sender'
import { useToday } from './use-today'

const VIA = {
	lora: 'Marked to go out on LoRa too',
	handheld: 'From a LoRa handheld, which gives no proof of who holds it',
}

/** What can be done with a message, and for an own one, who has it. */
export function MessageSheet({ message, onClose }) {
	const { chat } = useClient()
	const { id, text, own, state, via } = message
	const { label } = useSender(message)
	const transfer = useTransfer(id)
	const today = useToday()

	async function copy() {
		const copied = await setStringAsync(text)
		onClose()
		toast(copied ? 'Copied' : 'That could not be copied')
	}

	async function retry() {
		onClose()
		await chat.retry(id)
	}

	async function remove() {
		const confirmed = await confirm({
			title: 'Delete this message?',
			message: isUnsent(message)
				? 'It is deleted from this phone, which also stops trying to send it.'
				: 'It is deleted from this phone only. Teammates keep their copy.',
			confirmLabel: 'Delete',
			destructive: true,
		})
		if (!confirmed) return
		await chat.remove(id)
		onClose()
	}

	return (
		<Sheet
			open
			onClose={onClose}
			title={own ? 'Your message' : label}
			subtitle={formatMoment(message.createdAt, today)}
			testID="message-sheet"
		>
			<Text color="muted" numberOfLines={3} style={styles.quote}>
				{text || 'Photo'}
			</Text>
			{via && (
				<Text variant="caption" color="warning" style={styles.quote}>
					{VIA[via]}
				</Text>
			)}
			{(state === 'failed' || transfer?.problem) && (
				<Row
					title="Retry"
					icon={RotateCw}
					onPress={() => retry().catch(showError)}
				/>
			)}
			{text ? (
				<Row
					title="Copy"
					icon={Copy}
					onPress={() => copy().catch(showError)}
					testID="message-copy"
				/>
			) : null}
			<Row
				title="Delete from this phone"
				icon={Trash}
				danger
				onPress={() => remove().catch(showError)}
				testID="message-delete"
			/>
			{own && <DeliveryDetails message={message} />}
		</Sheet>
	)
}

const styles = StyleSheet.create({ quote: { marginBottom: space.sm } })
