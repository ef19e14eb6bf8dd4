// The phone presets replace two globals that undici relies on.
import { ReadableStream } from 'node:stream/web';

// On the polyfill, it never finishes reading a long reply.
globalThis.ReadableStream = ReadableStream;
// It calls this when a request fails.
performance.markResourceTiming = () => {};
