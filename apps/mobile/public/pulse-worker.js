// A browser slows a hidden page's timers to one a minute, and leaves a worker's alone.
setInterval(() => postMessage(null), 250)
