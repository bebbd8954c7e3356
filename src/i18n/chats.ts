import type { SocketStatus } from '../services/socket/socketClient';

export const connectionStatusText: Readonly<
  Record<Exclude<SocketStatus, 'connected'>, string>
> = {
  offline: 'You’re offline. Messages will send when you reconnect.',
  connecting: 'Connecting…',
  unauthenticated:
    'The server doesn’t recognise this phone, so messages can’t be sent or received. Contact your administrator.',
  account_suspended:
    'Your account is suspended, so messages can’t be sent or received. Contact your administrator.',
  unsupported_version: 'Update Wardline to send and receive messages.',
};
