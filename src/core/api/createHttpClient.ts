import axios, { type AxiosInstance } from 'axios';

import type { Network } from '../platform/AccountServices';
import type { Clock } from '../platform/Clock';
import { convertAxiosError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/** Replaces axios's `timeout`, which React Native reports as a network error on Android. */
function createTimeoutSignal(clock: Clock): AbortSignal {
  const controller = new AbortController();
  clock.startTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return controller.signal;
}

export function createHttpClient(
  baseUrl: string,
  network: Network,
  clock: Clock,
): AxiosInstance {
  const http = axios.create({ baseURL: baseUrl, adapter: network.httpAdapter });
  http.interceptors.request.use(config => ({
    ...config,
    signal: createTimeoutSignal(clock),
  }));
  http.interceptors.response.use(null, error => {
    throw convertAxiosError(error);
  });
  return http;
}
