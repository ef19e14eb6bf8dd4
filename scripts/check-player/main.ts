import { uploadFromDisk } from '../../dev/node-transport';
import { type MultipartUpload, type Reply } from '../../src/player/transport';
import { checkPlayer } from './check-player';
import { readOptions, USAGE } from './options';
import { openTerminal } from './terminal';

const EXIT_CODES = { passed: 0, failed: 1, usage: 2, interrupted: 130 };
const UPLOAD_TIMEOUT_MS = 30_000;

/** After the last byte the client leaves the timeout to the system, and Node has none. */
function upload(request: MultipartUpload): Promise<Reply> {
  return uploadFromDisk({ ...request, signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS) });
}

async function main(): Promise<keyof typeof EXIT_CODES> {
  const options = readOptions(process.argv.slice(2), process.env.PLAYER_PASSWORD);
  if (!options) {
    console.error(USAGE);
    return 'usage';
  }
  const terminal = openTerminal();
  try {
    return await checkPlayer(options, { fetch, upload }, terminal);
  } finally {
    terminal.close();
  }
}

void main().then((outcome) => {
  process.exitCode = EXIT_CODES[outcome];
});
