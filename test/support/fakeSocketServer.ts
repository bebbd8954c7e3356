import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import {
  type ClientFrame,
  type ClientFrameOf,
  clientFrameSchema,
  type ControlLogEvent,
  type LogEvent,
  type MessageLogEvent,
  type ServerFrame,
  type Watermark,
} from '@wardline/protocol';
import { type WebSocket, WebSocketServer } from 'ws';

export interface FakeSocketMember {
  readonly userId: string;
  readonly sessionToken: string;
  /** The `member_changed` and `group_key` events that start the log, with this member's sealed key. */
  readonly controlEvents: readonly ControlLogEvent[];
}

interface MemberState extends FakeSocketMember {
  socket?: WebSocket;
  delivered: Watermark;
  read: Watermark;
}

const EMPTY_WATERMARK: Watermark = { sequence: 0, excludedRanges: [] };

function sendFrame(socket: WebSocket | undefined, frame: ServerFrame) {
  socket?.send(JSON.stringify(frame));
}

/** An in-memory socket server for one conversation. It shares only the frame schemas with the real server. */
export async function startFakeSocketServer(
  conversationId: string,
  initialMembers: readonly FakeSocketMember[],
) {
  const members: MemberState[] = initialMembers.map(member => ({
    ...member,
    delivered: EMPTY_WATERMARK,
    read: EMPTY_WATERMARK,
  }));
  const messageRecords: MessageLogEvent[] = [];
  const receivedFrames: string[] = [];

  const getLog = (member: MemberState): LogEvent[] => [
    ...member.controlEvents,
    ...messageRecords,
  ];
  const listOthers = (member: MemberState) =>
    members.filter(other => other !== member);
  const listWatermarks = (
    owners: readonly MemberState[],
    kind: 'delivered' | 'read',
  ) => owners.map(owner => ({ userId: owner.userId, ...owner[kind] }));

  function getHead(member: MemberState) {
    const { sequence, eventId } = getLog(member).at(-1)!;
    return { sequence, eventId };
  }

  function storeMessage(sender: MemberState, frame: ClientFrameOf<'send'>) {
    const { messageId } = frame;
    const stored = messageRecords.find(
      record => record.messageId === messageId,
    );
    if (stored) {
      return sendFrame(sender.socket, {
        type: 'already_sent',
        conversationId,
        messageId,
        sequence: stored.sequence,
      });
    }
    const record: MessageLogEvent = {
      ...frame,
      type: 'message',
      senderId: sender.userId,
      sequence: getHead(sender).sequence + 1,
      eventId: randomUUID(),
      sentAt: Date.now(),
    };
    messageRecords.push(record);
    members.forEach(member => sendFrame(member.socket, record));
  }

  function handleFrame(member: MemberState, frame: ClientFrame) {
    const { socket, delivered, read } = member;
    switch (frame.type) {
      case 'hello':
        return sendFrame(socket, {
          type: 'ready',
          serverTime: Date.now(),
          prekeyId: null,
          conversations: [
            { conversationId, cursor: getHead(member), delivered, read },
          ],
        });
      case 'ping':
        return sendFrame(socket, { type: 'pong', serverTime: Date.now() });
      case 'send':
        return storeMessage(member, frame);
      case 'sync':
        return sendFrame(socket, {
          type: 'sync_page',
          requestId: frame.requestId,
          events: getLog(member).filter(
            event => event.sequence > (frame.cursor?.sequence ?? 0),
          ),
          cursor: getHead(member),
          hasMore: false,
          delivered: listWatermarks(listOthers(member), 'delivered'),
          read: listWatermarks(listOthers(member), 'read'),
        });
      case 'ack':
      case 'read': {
        const kind = frame.type === 'ack' ? 'delivered' : 'read';
        member[kind] = {
          sequence: frame.sequence,
          excludedRanges: frame.excludedRanges,
        };
        return listOthers(member).forEach(other =>
          sendFrame(other.socket, {
            type: kind,
            conversationId,
            watermarks: listWatermarks([member], kind),
          }),
        );
      }
    }
  }

  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', socket => {
    let member: MemberState | undefined;
    socket.on('message', data => {
      receivedFrames.push(String(data));
      const frame = clientFrameSchema.parse(JSON.parse(String(data)));
      if (frame.type === 'hello') {
        member = members.find(
          ({ sessionToken }) => sessionToken === frame.sessionToken,
        );
      }
      if (!member) {
        return socket.close();
      }
      member.socket = socket;
      handleFrame(member, frame);
    });
  });
  await once(server, 'listening');

  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    messageRecords,
    /** The exact text of every frame from every client. */
    receivedFrames,
    async [Symbol.asyncDispose]() {
      server.clients.forEach(socket => socket.terminate());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
