// The child process of valhallaProcess.ts. Its argument is the Valhalla configuration as JSON.
import { Actor } from '@valhallajs/valhallajs';

export type ValhallaAction = 'route' | 'matrix' | 'locate';

export interface ValhallaRequest {
  id: number;
  action: ValhallaAction;
  query: object;
}

export interface ValhallaReply {
  id: number;
  result?: unknown;
  error?: { message: string; code?: unknown };
}

const actor = new Actor(process.argv[2] ?? '');
const sendReply = (reply: ValhallaReply) => process.connected && process.send?.(reply);

process.on('message', ({ id, action, query }: ValhallaRequest) => {
  actor[action](query).then(
    (result) => sendReply({ id, result }),
    ({ message, code }: Error & { code?: unknown }) => sendReply({ id, error: { message, code } }),
  );
});

// A signal to the process group must not fail the requests that the server is still finishing.
// This process ends when the server disconnects.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
