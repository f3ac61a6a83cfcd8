import fc from 'fast-check';

import { exceedsUtf8Size } from './exceedsUtf8Size';

test('agrees with Buffer.byteLength at the limit', () => {
  const boundaryCharacter = fc.constantFrom(...'\u007F\u0080\u07FF\u0800\uD7FF\uE000\u{10000}');
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: boundaryCharacter }));
  fc.assert(
    fc.property(anyText, (text) => {
      expect(exceedsUtf8Size(text, Buffer.byteLength(text))).toBe(false);
      expect(exceedsUtf8Size(text, Buffer.byteLength(text) - 1)).toBe(true);
    }),
    { seed: 1 }
  );
});
