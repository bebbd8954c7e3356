import { once } from 'node:events';
import { WAKE_SOCKET_PATH } from '@wardline/protocol';
import { WebSocket } from 'ws';
import { waitUntil } from '../../support/waitUntil';

export async function openWakeSocket(serverUrl, wakeToken, options?) {
  const socket = new WebSocket(serverUrl + WAKE_SOCKET_PATH, options);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', wakeToken }));
  const listWakeIds = () =>
    frames
      .filter(({ type }) => type === 'wake')
      .map(frame => frame.conversationId);
  return {
    socket,
    frames,
    listWakeIds,
    waitForWake: id => waitUntil(() => listWakeIds().includes(id)),
    waitForClose: () => waitUntil(() => socket.readyState === socket.CLOSED),
  };
}

export async function connectWakeSocket({ url }, account, options?) {
  const { wakeToken } = await account.callRoute('issueWakeToken', {});
  const client = await openWakeSocket(url, wakeToken, options);
  await waitUntil(() => client.frames.length > 0);
  return { ...client, wakeToken };
}
