import { memo, type Ref } from 'react';
import { Text, View } from 'react-native';
import { Svg, Path } from 'react-native-svg';

import type { Drawing, Label, Shape } from '../../domain/picture';

const paintOf = ({ color, stroke }: Shape) =>
  stroke
    ? {
        fill: 'none',
        stroke: color,
        strokeWidth: stroke.width,
        strokeDasharray: stroke.dashes,
        strokeDashoffset: stroke.dashOffset,
      }
    : { fill: color };

function Words({ label, zoom }: { label: Label; zoom: number }) {
  const { text, x, y, width, height, align, size, font, color } = label;
  // Twice as high about the same middle, or a tall script would be shrunk or clipped to fit.
  const box = {
    left: x * zoom,
    top: (y - height / 2) * zoom,
    width: width * zoom,
    height: 2 * height * zoom,
  };
  return (
    <View style={{ ...box, position: 'absolute', justifyContent: 'center' }}>
      <Text
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={1}
        style={{ ...font, color, fontSize: size * zoom, textAlign: align }}
      >
        {text}
      </Text>
    </View>
  );
}

interface Props {
  drawing: Drawing;
  /** The width at which it is shown. */
  width: number;
  ref: Ref<View>;
  testID: string;
}

/** Its text is the system's own, which shapes Indian scripts, and not SVG's. */
export const DrawingView = memo(function DrawingView({ drawing, width, ref, testID }: Props) {
  const zoom = width / drawing.width;
  const size = { width, height: drawing.height * zoom };
  return (
    <View
      ref={ref}
      collapsable={false}
      testID={testID}
      style={{ ...size, alignSelf: 'center', backgroundColor: drawing.ground }}
    >
      <Svg {...size} aria-hidden viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        {drawing.shapes.map((shape, place) => (
          <Path
            key={place}
            {...paintOf(shape)}
            d={shape.d}
            opacity={shape.opacity}
            transform={`translate(${shape.x} ${shape.y}) scale(${shape.scale ?? 1})`}
          />
        ))}
      </Svg>
      {drawing.labels.map((label, place) => (
        <Words key={place} label={label} zoom={zoom} />
      ))}
    </View>
  );
});
