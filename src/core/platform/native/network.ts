import type { Network } from '../AccountServices';

export const network: Network = {
  httpAdapter: 'xhr',
  openSocket: url => new WebSocket(url),
};
