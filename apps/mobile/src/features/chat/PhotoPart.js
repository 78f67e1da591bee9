import { Image, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, space } from '@/theme'
import { Progress, Text } from '@/ui'
import { usePhotoUri } from './use-photo-uri'

const WIDE = 264
const NARROW = 216

/** Known before any pixel is, so the thread does not move when the photo comes. */
export function photoFrame({ width, height }) {
	const aspectRatio = Math.min(2, Math.max(0.75, width / height))
	return { width: aspectRatio < 1 ? NARROW : WIDE, aspectRatio }
}

export const useTransfer = (id) =>
	useStore(useClient().chat.transfers, (transfers) => transfers[id])

export function PhotoPart({ message }) {
	const styles = useStyles()
	const { id, photo, state } = message
	const { uri, previewUri, missing } = usePhotoUri(message)
	const transfer = useTransfer(id)
	const isMoving = !photo.stored || (state === 'queued' && transfer)
	const problem = missing ? 'No longer on this phone' : transfer?.problem
	const percent = Math.floor((transfer?.progress ?? 0) * 100)
	const verb = photo.stored ? 'Sending' : 'Receiving'

	return (
		<View
			style={[styles.frame, { aspectRatio: photoFrame(photo).aspectRatio }]}
		>
			{previewUri && (
				<Image
					source={{ uri: previewUri }}
					style={StyleSheet.absoluteFill}
					testID="photo-preview"
				/>
			)}
			{uri && (
				<Image
					source={{ uri }}
					style={StyleSheet.absoluteFill}
					aria-label="Photo"
					testID="photo-whole"
				/>
			)}
			{problem ? (
				<View style={styles.status} testID="photo-problem">
					<Text variant="caption" color="danger" medium>
						{problem}
					</Text>
				</View>
			) : isMoving ? (
				<View style={styles.status} testID="photo-progress">
					<Text variant="caption" medium tabular>
						{percent ? `${verb}, ${percent}%` : 'Waiting for the photo'}
					</Text>
					<Progress value={percent / 100} label={`${verb} the photo`} />
				</View>
			) : null}
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	frame: {
		width: '100%',
		justifyContent: 'flex-end',
		backgroundColor: colors.border,
	},
	status: {
		margin: space.sm,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		gap: space.xs,
		borderRadius: radius.md,
		backgroundColor: colors.background,
	},
}))
