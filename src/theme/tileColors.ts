/** Colors drawn on or behind a tile's image, which no theme changes. */
export const tileColors = {
  /** A mid gray, so that both black and white artwork on transparency stays visible. */
  transparencyBackdrop: '#8a8f9c',
  unselectedFill: 'rgba(8, 10, 16, 0.32)',
};
