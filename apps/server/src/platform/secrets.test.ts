import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSecrets } from './secrets.ts';

const secrets = createSecrets('the key of this test');

test('sealed text opens unchanged, and not once a bit is flipped', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(), (text, place) => {
      const sealed = secrets.seal(text);
      expect(secrets.open(sealed)).toBe(text);

      const bytes = Buffer.from(sealed, 'base64url');
      bytes[place % bytes.length] ^= 1;
      expect(() => secrets.open(bytes.toString('base64url'))).toThrow();
    }),
    { seed: 1 },
  );
});

test('another key opens nothing, and the same text never seals the same way', () => {
  expect(() => createSecrets('another key').open(secrets.seal('token'))).toThrow();
  expect(secrets.seal('token')).not.toBe(secrets.seal('token'));
});
