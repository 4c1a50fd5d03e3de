/** Colors drawn on or behind a capture. They must work on any image, so no theme changes them. */
export const viewerColors = {
  matchOutline: '#ff7043',
  matchFill: 'rgba(255, 112, 67, 0.18)',
  activeMatchFill: 'rgba(255, 112, 67, 0.36)',
  /** Keeps the top bar readable while the image lies beneath it. */
  barScrim: 'rgba(8, 10, 16, 0.86)',
  magnifierOuterLine: 'rgba(0, 0, 0, 0.7)',
  magnifierInnerLine: '#ffffff',
};
