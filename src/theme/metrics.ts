export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 10, button: 14, card: 16, sheet: 22, pill: 999 } as const;

export const layout = {
  gutter: 16,
  tileGap: 8,
  touchTarget: 44,
  /** Lists and forms stop growing at this width, so that rows stay readable on a tablet. */
  maxContentWidth: 680,
  sidebarWidth: 288,
} as const;
