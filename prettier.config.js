export default {
	useTabs: true,
	tabWidth: 2,
	semi: false,
	singleQuote: true,
}
