function createDevice(width: number, height: number) {
  return { viewport: { width, height }, contextOptions: { screen: { width, height } } };
}

/** Options for `test.use`. The screen decides whether a device is a tablet, so both sizes are set. */
export const DEVICES = {
  phone: createDevice(390, 844),
  smallPhone: createDevice(320, 568),
  phoneLandscape: createDevice(844, 390),
  tablet: createDevice(1180, 820),
  tabletPortrait: createDevice(820, 1180),
};
