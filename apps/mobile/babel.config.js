module.exports = (api) => ({
	presets: ['babel-preset-expo'],
	// Metro splits bundles at import(), which Jest's module system cannot run.
	plugins: api.env('test') ? ['./testing/import-as-require'] : [],
})
