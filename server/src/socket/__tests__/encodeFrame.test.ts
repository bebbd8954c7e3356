import { Receiver } from 'ws';
import { encodeFrame, joinFrames } from '../encodeFrame';

test('ws decodes joined frames on both sides of each length boundary', () => {
  const overheadByteCount = Buffer.byteLength('{"text":"é"}');
  const frames = [20, 125, 126, 127, 65_535, 65_536].map(byteCount => ({
    text: 'é'.padEnd(byteCount - overheadByteCount + 1, 'x'),
  }));
  const decodedFrames = [];
  new Receiver()
    .on('message', (bytes, isBinary) =>
      decodedFrames.push(isBinary || JSON.parse(bytes)),
    )
    .write(joinFrames(frames.map(encodeFrame)));
  expect(decodedFrames).toEqual(frames);
});
