import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Network } from '../../src/core/platform/AccountServices';
import type { Clock } from '../../src/core/platform/Clock';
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

/** Records what the app sends, and fails as axios's XMLHttpRequest adapter does. */
export class FakeNetwork implements Network {
  /** When 'unresponsive', the server handles each request but its response is lost. */
  state: 'online' | 'offline' | 'unresponsive' = 'online';
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  private readonly clock: Clock;
  private readonly server: FakeAccountServer;

  constructor(clock: Clock, server: FakeAccountServer) {
    this.clock = clock;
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
      return this.waitForTimeout(config);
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
    queueMicrotask(() =>
      this.state === 'online' ? socket.open() : socket.close(),
    );
    return socket;
  }

  private waitForTimeout(config: InternalAxiosRequestConfig): Promise<never> {
    const code = config.transitional?.clarifyTimeoutError
      ? AxiosError.ETIMEDOUT
      : AxiosError.ECONNABORTED;
    return new Promise((_resolve, reject) => {
      this.clock.startTimer(
        () => reject(new AxiosError('timeout exceeded', code, config)),
        config.timeout || Infinity,
      );
    });
  }
}
