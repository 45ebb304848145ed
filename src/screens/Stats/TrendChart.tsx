import { LineChart } from 'react-native-gifted-charts';
import { useUnistyles } from 'react-native-unistyles';

const AXIS_WIDTH = 52;
const HEIGHT = 160;
const SECTIONS = 4;

/** The smallest of 1, 2 or 5 times a power of ten that is at least this large. */
function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

export function TrendChart({ rupees, width }: { rupees: number[]; width: number }) {
  const { colors } = useUnistyles().theme;
  const [lowest, highest] = [Math.min(...rupees), Math.max(...rupees)];
  const step = roundStep(Math.max(1, (highest - lowest) / SECTIONS));
  const floor = Math.floor(lowest / step) * step;
  const sections = Math.max(1, Math.ceil((highest - floor) / step));
  const plotWidth = width - AXIS_WIDTH - 8;
  return (
    // Drawn from the floor up, because the chart's own negative axis overlaps its labels.
    <LineChart
      data={rupees.map((value) => ({ value: value - floor }))}
      yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, place) =>
        String(floor + place * step),
      )}
      maxValue={sections * step}
      noOfSections={sections}
      width={plotWidth}
      height={HEIGHT}
      spacing={(plotWidth - 4) / Math.max(1, rupees.length - 1)}
      initialSpacing={2}
      endSpacing={0}
      disableScroll
      hideDataPoints
      thickness={2.5}
      color={colors.primary}
      rulesType="solid"
      rulesColor={colors.rule}
      xAxisColor={colors.rule}
      yAxisThickness={0}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={{ color: colors.muted, fontSize: 12 }}
    />
  );
}
