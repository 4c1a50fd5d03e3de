import fc from 'fast-check';

import { convertHexToLab, convertRgbToLab, getDeltaE } from './lab';

test('the fast conversion of channels agrees with the library conversion of a hex color', () => {
  const channel = fc.nat(255);
  fc.assert(
    fc.property(channel, channel, channel, (red, green, blue) => {
      const expectedLab = convertHexToLab(`#${Buffer.from([red, green, blue]).toString('hex')}`);
      expect(getDeltaE(convertRgbToLab(red, green, blue), expectedLab)).toBeLessThan(1e-8);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
