import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

/** Moves the origin of `children` to (`x`, `y`); `rotation` is in degrees. */
export function Group({ x = 0, y = 0, scale = 1, rotation = 0, opacity, children }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`} opacity={opacity}>
      {children}
    </G>
  );
}

export function Stroke({ d, color, width = 2, fill = 'none', ...pathProps }) {
  return (
    <Path
      d={d}
      fill={fill}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
}

/** A filled path that is outset by `radius`, which rounds its corners. */
export function RoundedPath({ d, color, radius = 1 }) {
  return <Stroke d={d} color={color} fill={color} width={radius * 2} />;
}

/** `colors` and `opacities` are evenly spaced stops, from top to bottom unless `isHorizontal`. */
export function GradientPath({ d, colors, opacities, isHorizontal = false }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x2={isHorizontal ? 1 : 0} y2={isHorizontal ? 0 : 1}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
