<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="light dark" />
		<title>%WEB_TITLE%</title>
		<style>
			:root {
				--background: #ffffff;
				--primary: #0057e0;
			}
			@media (prefers-color-scheme: dark) {
				:root {
					--background: #0e1116;
					--primary: #6ea8ff;
				}
			}
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				margin: 0;
				overflow: hidden;
				overscroll-behavior: none;
				background: var(--background);
			}
			#root {
				display: flex;
			}
			/* The splash screen, until the app draws. */
			#root:empty {
				background: url('/icon.svg') center / 96px no-repeat;
			}
			:where(:focus-visible) {
				outline: 2px solid var(--primary);
				outline-offset: 2px;
			}
		</style>
	</head>
	<body>
		<noscript>Mesh Team Awareness needs JavaScript.</noscript>
		<div id="root" role="main"></div>
	</body>
</html>
