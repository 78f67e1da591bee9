import * as v from 'valibot'
import { layerFields, layerIdField, regionFields } from './fields.js'

const byId = { fields: { id: layerIdField }, reply: {} }

export const toNode = {
	layer_estimate: {
		fields: regionFields,
		reply: { tiles: v.number(), sizeBytes: v.number(), maxZoom: v.number() },
	},
	layer_request: {
		fields: { ...regionFields, confirmed: v.boolean() },
		reply: { id: layerIdField },
	},
	/** Answered once an uploaded file has been checked, which can outlast an HTTP request. */
	layer_uploaded: byId,
	layer_retry: byId,
	layer_delete: byId,
}

export const toPhone = {
	layer_progress: {
		fields: {
			...layerFields,
			holder: v.string(),
			reach: v.picklist(['here', 'far', 'lost']),
		},
	},
	layer_list: { fields: { ids: v.array(layerIdField) } },
}
