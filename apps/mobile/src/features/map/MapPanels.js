import { AnnotationSheet } from '@/features/annotations/AnnotationSheet'
import { MarkerForm } from '@/features/annotations/MarkerForm'
import { ToolSheet } from '@/features/annotations/ToolSheet'
import { ToolsSheet } from '@/features/annotations/ToolsSheet'
import { ZoneForm } from '@/features/annotations/ZoneForm'
import { DotSheet } from './sheets/DotSheet'
import { LayersSheet } from './sheets/LayersSheet'
import { TeamSheet } from './sheets/TeamSheet'

const PANELS = {
	team: TeamSheet,
	dot: DotSheet,
	layers: LayersSheet,
	tools: ToolsSheet,
	tool: ToolSheet,
	annotation: AnnotationSheet,
	'marker-form': MarkerForm,
	'zone-form': ZoneForm,
}

/** The sheet that is open, if any. Each gets the camera and all that `usePanel` returns. */
export function MapPanels(props) {
	const Panel = PANELS[props.panel?.type]
	return Panel ? <Panel key={props.panel.id} {...props} /> : null
}
