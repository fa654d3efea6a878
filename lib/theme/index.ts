export { brand, type Tone } from './palette';
export { darkTheme, lightTheme, usePalette } from './paperTheme';
export { column, iconSize, radius, shadow, space, TOUCH_TARGET, type } from './tokens';
