/** A note is paper, so it looks the same in every theme. */
export const canvasColors = {
  note: '#ffe9a8',
  noteText: '#3a2e0b',
  notePlaceholder: '#75642c',
  itemShadow: 'rgba(8, 10, 16, 0.24)',
};
