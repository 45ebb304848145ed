import { PixelRatio } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { useUnistyles } from 'react-native-unistyles';

import type { Paise } from '../../domain/money/paise';
import { ticksFor } from '../../domain/stats/ticks';
import { useMoney } from '../../state/queries/settings';

const LABEL_SIZE = 12;
const LETTER_WIDTH = 7;
/** What the chart draws above and below its plot. */
const MARGINS = 30;
const INSET = 3;

interface Props {
  nets: readonly Paise[];
  width: number;
  height: number;
}

export function TrendChart({ nets, width, height }: Props) {
  const { theme } = useUnistyles();
  const { brass, feltRule, mutedOnFelt } = theme.colors;
  const ticks = ticksFor(nets);
  const labels = ticks.map(useMoney().format);
  const floor = ticks[0] ?? 0;
  const axisWidth = LETTER_WIDTH * Math.max(...labels.map((label) => label.length)) + 8;
  const plotWidth = width - axisWidth;
  return (
    // Drawn from the floor up, because the chart's own negative axis overlaps its labels.
    <LineChart
      data={nets.map((net) => ({ value: net - floor }))}
      maxValue={(ticks.at(-1) ?? 0) - floor}
      noOfSections={ticks.length - 1}
      width={plotWidth}
      height={height - MARGINS}
      spacing={(plotWidth - 2 * INSET) / Math.max(1, nets.length - 1)}
      initialSpacing={INSET}
      endSpacing={0}
      disableScroll
      hideDataPoints
      thickness={2.5}
      color={brass}
      rulesType="solid"
      rulesColor={feltRule}
      xAxisColor={feltRule}
      showReferenceLine1
      referenceLine1Position={-floor}
      referenceLine1Config={{ color: mutedOnFelt, type: 'solid', width: plotWidth }}
      yAxisThickness={0}
      yAxisLabelTexts={labels}
      yAxisLabelWidth={axisWidth}
      // The axis has no room to grow with the system's text size, and the chart is also in words.
      yAxisTextStyle={{ color: mutedOnFelt, fontSize: LABEL_SIZE / PixelRatio.getFontScale() }}
    />
  );
}
