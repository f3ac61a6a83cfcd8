import fc from 'fast-check';

import { decodeBase64Text, encodeBase64Slices, SLICE_LENGTH } from './base64Text';
import { InvalidUtf8Error } from './FileService';

const SLICE_BYTES = (SLICE_LENGTH / 4) * 3;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 20 };
const anyText = fc.string({ unit: fc.constantFrom('a', '%', '\n', 'é', '€', '🌿'), minLength: 3 });
const anyOffset = fc.integer({ min: 0, max: 4 });

function encodeBytes(text) {
  return Buffer.concat([...encodeBase64Slices(text)].map((slice) => Buffer.from(slice, 'base64')));
}

function decodeBytes(bytes) {
  return decodeBase64Text(Buffer.from(bytes).toString('base64'));
}

test('encodes any characters across a slice boundary', () => {
  const property = fc.property(anyText, anyOffset, (tail, offset) => {
    const text = 'a'.repeat(SLICE_LENGTH - offset) + tail;
    return encodeBytes(text).equals(Buffer.from(text));
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, examples: [['🌿', 1]] });
});

test('decodes any characters across a slice boundary', async () => {
  const property = fc.asyncProperty(anyText, anyOffset, async (tail, offset) => {
    const text = 'a'.repeat(SLICE_BYTES - offset) + tail;
    return (await decodeBytes(text)) === text;
  });
  const examples = [1, 2, 3].map((offset) => ['🌿', offset]);
  await fc.assert(property, { ...PROPERTY_OPTIONS, examples });
});

test('encodes empty text as one empty slice', () => {
  expect([...encodeBase64Slices('')]).toEqual(['']);
});

test('encodes a lone surrogate as the replacement character', () => {
  expect(encodeBytes('a\ud83cb').toString()).toBe('a\ufffdb');
});

test.each([
  ['a JPEG', [0xff, 0xd8, 0xff, 0xe0, 0x00]],
  ['UTF-16', Buffer.from('\ufeff{}', 'utf16le')],
  ['Latin-1', Buffer.from('José wrote', 'latin1')],
  ['a truncated character', Buffer.from('a🌿').subarray(0, -1)],
])('rejects %s with InvalidUtf8Error', async (_name, bytes) => {
  await expect(decodeBytes(bytes)).rejects.toBeInstanceOf(InvalidUtf8Error);
});

test('lets a timer run between slices', async () => {
  const callback = jest.fn();
  setTimeout(callback, 0);
  await decodeBytes(Buffer.alloc(SLICE_BYTES + 1, 'a'));
  expect(callback).toHaveBeenCalled();
});
