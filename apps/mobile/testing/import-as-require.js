/** A Babel plugin that turns `import(name)` into a promise of `require(name)`. */
module.exports = ({ template }) => ({
	visitor: {
		CallExpression(call) {
			if (!call.get('callee').isImport()) return
			const [name] = call.node.arguments
			call.replaceWith(
				template.expression
					.ast`Promise.resolve().then(() => require(${name})).then((loaded) => loaded.__esModule ? loaded : { ...loaded, default: loaded })`,
			)
		},
	},
})
