import * as fc from 'fast-check';
import {
  createFrameAssembler,
  MAX_PAYLOAD_BYTES,
  splitIntoFrames,
} from '../../peer/radio/framing.js';

const VECTOR_TEXT = 'noice.share test payload 0123456789';
const VECTOR_FRAMES = [
  '01000000236e6f6963652e736861726520746573',
  '0274207061796c6f616420303132333435363738',
  '0239',
];

const assembleFrames = (frames) => frames.map(createFrameAssembler().addFrame).at(-1);
const assembleHexFrames = (frames) => assembleFrames(frames.map((hex) => Buffer.from(hex, 'hex')));

test("splits the companion protocol's test vector into its frames", () => {
  const frames = splitIntoFrames(Buffer.from(VECTOR_TEXT), 20);
  expect(frames.map((frame) => frame.toString('hex'))).toEqual(VECTOR_FRAMES);
});

test("reassembles the companion protocol's test vector", () => {
  expect(assembleHexFrames(VECTOR_FRAMES).payload.toString()).toBe(VECTOR_TEXT);
});

test('reassembles any payload at any chunk size', () => {
  const property = fc.property(
    fc.uint8Array({ minLength: 1, maxLength: 2000, size: 'max' }),
    fc.integer({ min: 20, max: 512 }),
    (bytes, chunkSize) =>
      assembleFrames(splitIntoFrames(Buffer.from(bytes), chunkSize)).payload.equals(bytes),
  );
  fc.assert(property, { seed: 1 });
});

test('a first frame discards an incomplete payload', () => {
  expect(assembleHexFrames([VECTOR_FRAMES[0], '010000000141']).payload.toString()).toBe('A');
});

test.each([
  ['a length above the limit', ['010000400141'], 0x0d],
  ['a length of zero', ['0100000000'], 0x0d],
  ['a truncated header', ['010000'], 0x0d],
  ['more bytes than the length', ['010000000241', '024243'], 0x0d],
  ['a continuation without a first frame', ['0241'], 0x0e],
  ['an unknown frame type', ['010000000241', '0342'], 0x0e],
  ['an empty frame', [''], 0x0e],
])('refuses %s', (_description, frames, expectedResult) => {
  expect(assembleHexFrames(frames)).toEqual({ result: expectedResult });
});

test('does not split a payload above the limit', () => {
  expect(() => splitIntoFrames(Buffer.alloc(MAX_PAYLOAD_BYTES + 1), 20)).toThrow('16385 bytes');
});
