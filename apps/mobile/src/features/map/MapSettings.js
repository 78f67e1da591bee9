import { COORDINATE_FORMATS } from '@core/geo/coordinates'
import { StyleSheet } from 'react-native'
import { canLocateWhileLocked } from '@/platform/location'
import { space } from '@/theme'
import { Column, Segmented, SwitchRow, Text } from '@/ui'
import { usePreference } from './use-preference'

const FORMATS = COORDINATE_FORMATS.map(({ value, label, name }) => ({
	value,
	label,
	spokenLabel: name,
}))

export function MapSettings() {
	const [format, setFormat] = usePreference('coordinateFormat')
	const [sharesWhileLocked, setSharesWhileLocked] =
		usePreference('sharesWhileLocked')
	return (
		<>
			<Column gap="sm" style={styles.choice}>
				<Text aria-hidden>Coordinates</Text>
				<Segmented
					label="Coordinates"
					options={FORMATS}
					value={format}
					onChange={setFormat}
					testID="settings-coordinates"
				/>
			</Column>
			{canLocateWhileLocked && (
				<SwitchRow
					title="Share position while locked"
					subtitle="Keeps your dot moving and zone alerts working in your pocket"
					value={Boolean(sharesWhileLocked)}
					onChange={setSharesWhileLocked}
					testID="settings-share-locked"
				/>
			)}
		</>
	)
}

const styles = StyleSheet.create({ choice: { paddingVertical: space.sm } })
