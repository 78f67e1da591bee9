import Pencil from 'lucide-react-native/icons/pencil'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { size, space } from '@/theme'
import { Chip } from '@/ui'
import { openEditor, useQuickReplies } from './use-quick-replies'

export function QuickReplyStrip({ onSend, leading }) {
	const replies = useQuickReplies()
	const { width, height } = useWindowDimensions()
	// A mouse cannot scroll sideways, and where there is one, there is room to wrap.
	const wraps = Math.min(width, height) >= size.content
	return (
		<ScrollView
			horizontal={!wraps}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="always"
			contentContainerStyle={[styles.strip, wraps && styles.wrapped]}
			testID="quick-reply-strip"
		>
			{leading}
			{replies.map(({ id, text }) => (
				<Chip
					key={id}
					label={text}
					tone="primary"
					onPress={() => onSend(id)}
					testID="quick-reply"
				/>
			))}
			<Chip
				label={replies.length ? 'Edit' : 'Add quick replies'}
				icon={Pencil}
				onPress={openEditor}
				testID="quick-replies-edit"
			/>
		</ScrollView>
	)
}

const styles = StyleSheet.create({
	wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
	strip: { gap: space.sm, paddingHorizontal: space.md },
})
