export interface MapPalette {
  sea: string;
  foreignLand: string;
  land: string;
  border: string;
  river: string;
  label: string;
}

export const MAP_PALETTES: Record<'light' | 'dark', MapPalette> = {
  light: {
    sea: '#c3d8f7',
    foreignLand: '#e3e8ef',
    land: '#f3f5f8',
    border: '#cbd2de',
    river: '#cfe0f8',
    label: '#535c6a',
  },
  dark: {
    sea: '#132030',
    foreignLand: '#1a1d23',
    land: '#21252c',
    border: '#383e49',
    river: '#1c2b3d',
    label: '#a0a6b1',
  },
};
