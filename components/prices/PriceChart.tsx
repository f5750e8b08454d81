import { useId, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';

import { ChartLegend, ChartReadout } from '@/components/prices/ChartLabels';
import { FONT_FAMILIES } from '@/constants/theme';
import type { PriceHistory } from '@/hooks/usePriceHistory';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/lib/i18n';
import {
  createAreaPath,
  createLinePath,
  getPriceTicks,
  listChartDays,
} from '@/lib/market/priceChart';
import { formatCompactNumber, formatPrice } from '@/lib/numberFormat';
import { formatDate } from '@/lib/time';

const HEIGHT = 272;
const PLOT = { left: 48, rightInset: 8, top: 32, bottom: 212 };
const BARS = { bottom: 250, maxHeight: 24 };
const AXIS_FONT = { fontFamily: FONT_FAMILIES.body, fontSize: 11 };

/** Daily median and minimum with the listing count. `history` needs at least two points. */
export function PriceChart({ history }: { history: PriceHistory }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const { points, today } = history;

  const days = listChartDays(points, today, history.days);
  const lowest = Math.min(...points.map(({ min }) => min));
  const ticks = getPriceTicks(lowest, Math.max(...points.map(({ median }) => median)));
  const [bottomPrice, topPrice] = [Math.min(...ticks), Math.max(...ticks)];
  const maxCount = Math.max(...points.map(({ count }) => count));
  const right = width - PLOT.rightInset;
  const dayWidth = (right - PLOT.left) / (days.length - 1);
  const barWidth = Math.min(dayWidth * 0.65, 12);
  const getX = (index: number) => PLOT.left + index * dayWidth;
  const getY = (price: number) =>
    PLOT.bottom - ((price - bottomPrice) / (topPrice - bottomPrice)) * (PLOT.bottom - PLOT.top);
  const getPositions = (field: 'median' | 'min') =>
    days.map(({ point }, index) => (point ? { x: getX(index), y: getY(point[field]) } : null));

  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedDay = days[selectedIndex];

  function selectDayAt({ x }: { x: number }): void {
    const index = Math.round((x - PLOT.left) / dayWidth);
    setSelectedDate(days[Math.min(Math.max(index, 0), days.length - 1)]?.date);
  }

  // A vertical drag stays with the scroll view.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(selectDayAt)
    .onUpdate(selectDayAt);

  const summary = t('market.history.chartSummary', {
    count: history.days,
    first: formatPrice(points[0]?.median ?? 0),
    last: formatPrice(points.at(-1)?.median ?? 0),
    lowest: formatPrice(lowest),
  });
  const middleIndex = Math.floor((days.length - 1) / 2);
  const dateLabels = [
    { index: 0, anchor: 'start', text: formatDate(days[0]?.date) },
    { index: middleIndex, anchor: 'middle', text: formatDate(days[middleIndex]?.date) },
    { index: days.length - 1, anchor: 'end', text: t('market.history.today') },
  ] as const;

  return (
    <View className="gap-1">
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={{ height: HEIGHT }}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              <Defs>
                <LinearGradient
                  id={gradientId}
                  x1={0}
                  y1={PLOT.top}
                  x2={0}
                  y2={PLOT.bottom}
                  gradientUnits="userSpaceOnUse"
                >
                  <Stop offset={0} stopColor={colors.accent} stopOpacity={0.4} />
                  <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              {ticks.map((price) => (
                <G key={price}>
                  <Line
                    x1={PLOT.left}
                    x2={right}
                    y1={getY(price)}
                    y2={getY(price)}
                    stroke={colors.border}
                  />
                  <SvgText x={0} y={getY(price) + 4} fill={colors.textMuted} {...AXIS_FONT}>
                    {formatCompactNumber(price)}
                  </SvgText>
                </G>
              ))}
              <Path
                d={createAreaPath(getPositions('median'), PLOT.bottom)}
                fill={`url(#${gradientId})`}
              />
              <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path
                  d={createLinePath(getPositions('min'))}
                  stroke={colors.chartSecondary}
                  strokeWidth={2}
                  strokeDasharray="3 5"
                />
                <Path
                  d={createLinePath(getPositions('median'))}
                  stroke={colors.positive}
                  strokeWidth={2.5}
                />
              </G>
              {days.map(({ date, point }, index) => {
                const height = point ? Math.max(2, (point.count / maxCount) * BARS.maxHeight) : 0;
                const fill = index === selectedIndex ? colors.text : colors.border;
                return (
                  <Rect
                    key={date}
                    x={getX(index) - barWidth / 2}
                    y={BARS.bottom - height}
                    width={barWidth}
                    height={height}
                    rx={2}
                    fill={fill}
                  />
                );
              })}
              {dateLabels.map(({ index, anchor, text }) => (
                <SvgText
                  key={anchor}
                  x={getX(index)}
                  y={HEIGHT - 5}
                  textAnchor={anchor}
                  fill={colors.textMuted}
                  {...AXIS_FONT}
                >
                  {text}
                </SvgText>
              ))}
              {selectedDay && (
                <Line
                  x1={getX(selectedIndex)}
                  x2={getX(selectedIndex)}
                  y1={PLOT.top}
                  y2={PLOT.bottom}
                  stroke={colors.text}
                />
              )}
              {selectedDay?.point && (
                <Circle
                  cx={getX(selectedIndex)}
                  cy={getY(selectedDay.point.median)}
                  r={5.5}
                  fill={colors.accent}
                  stroke={colors.text}
                  strokeWidth={2}
                />
              )}
            </Svg>
          )}
          {selectedDay && (
            <ChartReadout day={selectedDay} fraction={selectedIndex / (days.length - 1)} />
          )}
        </View>
      </GestureDetector>
      <ChartLegend />
    </View>
  );
}
