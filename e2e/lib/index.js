export { PASSPHRASE } from '../../testing/index.js'
export { checkAccessibility, screenshot } from './inspect.js'
export {
	openJoinedPhone,
	openPhone,
	openStandalonePhone,
	openTab,
} from './phone.js'
export { startWebNode } from './web-node.js'
export { fillWizard, joinTeam } from './wizard.js'
