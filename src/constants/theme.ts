import tokens from './tokens.json';

export type ColorName = keyof typeof tokens.colors.light;
export type Palette = Record<ColorName, string>;

export const PALETTES: Record<'light' | 'dark', Palette> = tokens.colors;
export const LAMP_COLORS = tokens.lamp;

/** Green is for actions, yellow for the child and rewards, blue for the parent. */
export type Tone = 'action' | 'child' | 'parent' | 'danger';

// Tailwind finds class names by reading the source, so each is spelled out.
export const TINT: Record<Tone, string> = {
  action: 'bg-action-tint',
  child: 'bg-child-tint',
  parent: 'bg-parent-tint',
  danger: 'bg-danger-tint',
};
