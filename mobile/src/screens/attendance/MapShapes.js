import { Circle, DashPathEffect, Group, Line, Path, RoundedRect } from '@shopify/react-native-skia';
import { SPACING } from '../../constants/theme.js';

// A teardrop whose tip is at the origin.
const PIN_PATH = 'M0 0 C-4 -8 -11 -13 -11 -21 A11 11 0 1 1 11 -21 C11 -13 4 -8 0 0 Z';
const PIN_HEAD_Y = -21;
const REFERENCE_SIZE = 14;

function buildGridPath(width, height, spacing) {
  const commands = [];
  for (let x = SPACING.gap; x < width; x += spacing) commands.push(`M${x} 0 V${height}`);
  for (let y = height - SPACING.gap; y > 0; y -= spacing) commands.push(`M0 ${y} H${width}`);
  return commands.join(' ');
}

function AreaCircle({ circle: { x, y, radius }, color }) {
  return (
    <>
      <Circle cx={x} cy={y} r={radius} color={color} opacity={0.14} />
      <Circle cx={x} cy={y} r={radius} color={color} style="stroke" strokeWidth={1.5} />
    </>
  );
}

/**
 * Draws a `calculateMapLayout` result on a grid of `gridSpacing` pixels. React context does not
 * reach into a Skia canvas, so the theme's `colors` are a prop.
 */
export function MapShapes({ layout: { position, reference }, width, height, gridSpacing, colors }) {
  return (
    <>
      <Path
        path={buildGridPath(width, height, gridSpacing)}
        color={colors.divider}
        style="stroke"
        strokeWidth={1}
      />
      <AreaCircle circle={position} color={colors.info} />
      {reference && (
        <>
          <AreaCircle circle={reference} color={colors.success} />
          <Line
            p1={{ x: reference.x, y: reference.y }}
            p2={{ x: position.x, y: position.y }}
            color={colors.muted}
            strokeWidth={1.5}
          >
            <DashPathEffect intervals={[5, 4]} />
          </Line>
          <RoundedRect
            x={reference.x - REFERENCE_SIZE / 2}
            y={reference.y - REFERENCE_SIZE / 2}
            width={REFERENCE_SIZE}
            height={REFERENCE_SIZE}
            r={3}
            color={colors.success}
          />
        </>
      )}
      <Group transform={[{ translateX: position.x }, { translateY: position.y }]}>
        <Path path={PIN_PATH} color={colors.inputFill} style="stroke" strokeWidth={3} />
        <Path path={PIN_PATH} color={colors.info} />
        <Circle cx={0} cy={PIN_HEAD_Y} r={4} color={colors.inputFill} />
      </Group>
    </>
  );
}
