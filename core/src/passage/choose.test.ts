import fc from 'fast-check';
import { expect, test } from 'vitest';
import { choosePassage, rememberPassage } from '..';

test('no passage comes back within ten others, or sooner than a small shelf forces', () => {
  const draws = fc.array(fc.tuple(fc.nat(999), fc.nat(3)), { minLength: 40, maxLength: 40 });
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 25 }), draws, (size, turns) => {
      const shelf = Array.from({ length: size }, (_, index) => ({ id: `p${index}` }));
      const dealt = [];
      let recent = [];
      for (const [draw, retries] of turns) {
        const { id } = choosePassage(shelf, recent, () => draw / 1000);
        expect(dealt.slice(-Math.min(10, size - 1))).not.toContain(id);
        dealt.push(id);
        for (let attempt = 0; attempt <= retries; attempt++) recent = rememberPassage(recent, id);
      }
    }),
  );
});
