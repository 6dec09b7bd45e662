// A worker thread of the job process. Native and WebAssembly decoders allocate
// outside V8's heap limits, and the latter also block the main thread.
const MAX_RESIDENT_BYTES = 950_000_000;
const POLL_INTERVAL_MS = 10;

setInterval(() => {
  if (process.memoryUsage.rss() > MAX_RESIDENT_BYTES) {
    process.kill(process.pid, 'SIGKILL');
  }
}, POLL_INTERVAL_MS);
