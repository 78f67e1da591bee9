const path = require('node:path')

/** Import prefixes, shared by Metro and Jest. */
module.exports = {
	'@core/': path.join(__dirname, '../../src/'),
	'@/': path.join(__dirname, 'src/'),
}
