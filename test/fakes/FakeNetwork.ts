import axios, {
  AxiosError,
  type AxiosResponse,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Network } from '../../src/core/platform/AccountServices';
import type { FakeAccountServer, FakeRequest } from './FakeAccountServer';
import { FakeSocket } from './FakeSocket';

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, search } = new URL(axios.getUri(config));
  const isJson = config.headers['Content-Type'] === 'application/json';
  return {
    route: `${config.method?.toUpperCase()} ${pathname}${search}`,
    headers: { ...config.headers.toJSON() },
    body: isJson
      ? JSON.parse(config.data)
      : Object.fromEntries(new URLSearchParams(config.data)),
  };
}

function rejectOnAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
}

/** Records what the app sends, and fails as axios's XMLHttpRequest adapter does. */
export class FakeNetwork implements Network {
  /** When 'unresponsive', requests are handled but their responses are lost, and sockets keep connecting. */
  state: 'online' | 'offline' | 'unresponsive' = 'online';
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  private readonly server: FakeAccountServer;

  constructor(server: FakeAccountServer) {
    this.server = server;
  }

  get openSockets(): FakeSocket[] {
    return this.sockets.filter(socket => socket.isOpen);
  }

  getRequestBodies(route: string): FakeRequest['body'][] {
    return this.requests
      .filter(request => request.route === route)
      .map(request => request.body);
  }

  httpAdapter = async (
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> => {
    const request = parseRequest(config);
    this.requests.push(request);
    if (this.state === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { status, data = '' } = this.server.handleRequest(request);
    if (this.state === 'unresponsive') {
      return rejectOnAbort(config);
    }
    const response = { status, data, statusText: '', headers: {}, config };
    if (status >= 400) {
      throw new AxiosError('Request failed', undefined, config, null, response);
    }
    return response;
  };

  openSocket(url: string): FakeSocket {
    const socket = new FakeSocket(url);
    this.sockets.push(socket);
    if (this.state === 'online') {
      queueMicrotask(() => socket.open());
    } else if (this.state === 'offline') {
      queueMicrotask(() => socket.disconnect());
    }
    return socket;
  }
}
