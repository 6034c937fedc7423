// sharp and zlib run on libuv's thread pool, which has four threads on any machine. libuv reads this
// variable when the pool first starts, and the TypeScript loader starts it, so Node preloads this file.
const { availableParallelism } = require('node:os');

const DEFAULT_THREAD_COUNT = 4;

process.env.UV_THREADPOOL_SIZE ??= String(Math.max(DEFAULT_THREAD_COUNT, availableParallelism()));
