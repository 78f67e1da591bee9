import { existsSync } from 'node:fs'
import { extname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import fastifyStatic from '@fastify/static'

export const WEB_ROOT = fileURLToPath(
	new URL('../../../dist/web', import.meta.url),
)

/** The browser itself then refuses to reach anything but this node. */
const CONTENT_SECURITY_POLICY = [
	"default-src 'self' blob: data:",
	"script-src 'self' blob: 'wasm-unsafe-eval'",
	"style-src 'self' 'unsafe-inline'",
	"object-src 'none'",
	"base-uri 'none'",
	"frame-ancestors 'none'",
].join('; ')

/** The export names these after their content. */
const HASHED_FILE = /[.-][\da-f]{32}[.@]/

/** Serves the exported app. Returns the handler that sends its page. */
export async function serveWebApp(http, root = WEB_ROOT) {
	await http.register(fastifyStatic, {
		root,
		index: false,
		preCompressed: true,
		cacheControl: false,
		suppressWarning: true,
		setHeaders(reply, path) {
			reply.headers({
				'content-security-policy': CONTENT_SECURITY_POLICY,
				'x-content-type-options': 'nosniff',
				'cache-control': HASHED_FILE.test(path)
					? 'public, max-age=31536000, immutable'
					: 'no-cache',
			})
		},
	})

	function sendPage(_, reply) {
		if (existsSync(join(root, 'index.html')))
			return reply.sendFile('index.html')
		return reply.code(503).send('The web app is not built. Run: npm run setup')
	}

	// The app has its own routes, and a reload asks the node for one of them.
	http.setNotFoundHandler((request, reply) => {
		const isPage =
			request.method === 'GET' &&
			request.headers.accept?.includes('text/html') &&
			!extname(request.url.split('?')[0])
		return isPage
			? sendPage(request, reply)
			: reply.code(404).send({ message: 'Not found' })
	})
	return sendPage
}
