import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A push connection that keeps what it hears. */
export async function openSocket(serverUrl, { acks = true, pongs = true, onFrame } = {}) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/api/push`);
  const frames = [];
  const send = (frame) => socket.send(JSON.stringify(frame));
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => {}));
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    if (frame.type === 'ping') return pongs && send({ type: 'pong' });
    if (onFrame) onFrame(frame);
    else frames.push(frame);
    if (frame.type === 'offer' && acks) send({ type: 'ack', requestId: frame.requestId });
  });
  await once(socket, 'open');
  return {
    socket,
    frames,
    send,
    closed,
    offers: () => frames.filter(({ type }) => type === 'offer').map(({ requestId }) => requestId),
  };
}

export async function connectPhone(serverUrl, { token, pushToken }, options) {
  const phone = await openSocket(serverUrl, options);
  phone.send({ type: 'hello', token, pushToken });
  const answer = await Promise.race([once(phone.socket, 'message'), phone.closed]);
  if (typeof answer === 'number') throw new Error(`closed with ${answer}`);
  return phone;
}
