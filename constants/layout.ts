export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 10, option: 14, card: 16, sheet: 20, hero: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, sidebar: 216 } as const;

/** From `extraWide`, two panes fit beside the sidebar, so detail screens keep it. */
export const breakpoints = { medium: 600, wide: 840, extraWide: 1120 } as const;

export const columnWidths = { form: 440, narrow: 640, regular: 720, wide: 880, full: 1280 } as const;

export type ColumnWidth = keyof typeof columnWidths;
