import { markerFields } from '../../src/annotations/fields.js'

export function attach({ client, print }) {
	client.events.on('marker', (marker) => print('marker', marker))
	return {
		commands: {
			marker: {
				fields: markerFields,
				// A script has nobody to ask, and names its team before it starts.
				run: (marker) => client.annotations.saveMarker(marker, { share: true }),
			},
		},
	}
}
