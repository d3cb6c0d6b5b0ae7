/**
 * Renders each react-native-svg element directly as its native host component. The library's class
 * components only convert props for native drawing, and are much of the cost of every screen.
 */
export const SVG_MOCK = {
  __esModule: true,
  default: 'RNSVGSvgView',
  Svg: 'RNSVGSvgView',
  Circle: 'RNSVGCircle',
  Defs: 'RNSVGDefs',
  Ellipse: 'RNSVGEllipse',
  G: 'RNSVGGroup',
  Line: 'RNSVGLine',
  LinearGradient: 'RNSVGLinearGradient',
  Path: 'RNSVGPath',
  Polygon: 'RNSVGPolygon',
  Polyline: 'RNSVGPolyline',
  RadialGradient: 'RNSVGRadialGradient',
  Rect: 'RNSVGRect',
  Stop: 'RNSVGStop',
};
