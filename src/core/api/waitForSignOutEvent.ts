import type { EventSocket } from '../platform/AccountServices';
import { ApiError } from './ApiError';
import type { ApiSchemas } from './types';

export type SignOutEvent = Exclude<ApiSchemas['AccountEvent']['type'], 'ready'>;

/** Returns null for any other message, so that the server can add events. */
function parseSignOutEvent(data: unknown): SignOutEvent | null {
  try {
    const { type }: ApiSchemas['AccountEvent'] = JSON.parse(String(data));
    return type === 'account_deleted' || type === 'unauthorized' ? type : null;
  } catch {
    return null;
  }
}

/** Resolves when the server invalidates `token`. Rejects if `socket` closes first. */
export function waitForSignOutEvent(
  socket: EventSocket,
  token: string,
  signal: AbortSignal,
): Promise<SignOutEvent> {
  const message: ApiSchemas['AuthenticateMessage'] = {
    type: 'authenticate',
    token,
  };

  signal.addEventListener('abort', () => socket.close());
  socket.addEventListener('open', () => {
    // Android ignores close() on a socket that is still connecting.
    if (signal.aborted) {
      socket.close();
    } else {
      socket.send(JSON.stringify(message));
    }
  });

  return new Promise((resolve, reject) => {
    socket.addEventListener('message', ({ data }) => {
      const event = parseSignOutEvent(data);
      if (event !== null) {
        resolve(event);
      }
    });
    socket.addEventListener('close', () =>
      reject(new ApiError('network_error')),
    );
  });
}
