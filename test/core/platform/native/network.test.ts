import { network } from '../../../../src/core/platform/native/network';

it("opens the runtime's WebSocket without a subprotocol", () => {
  const WebSocket = jest.fn();
  Object.assign(globalThis, { WebSocket });

  const socket = network.openSocket('wss://api.example.com/me/events');

  expect(socket).toBeInstanceOf(WebSocket);
  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/me/events');
});
