/**
 * react-native-svg's shapes as the browser's own elements. metro.config.js gives this to the icons
 * and the design kit, which only draw. The package wraps each shape in a class that handles touches
 * and transforms, and would be in the first bundle.
 */
export const Svg = 'svg';
export const Circle = 'circle';
export const Defs = 'defs';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Pattern = 'pattern';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
