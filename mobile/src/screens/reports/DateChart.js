import { listAxisTicks } from '@pheri/domain/reports/chartSeries.js';
import { DashPathEffect, Line, RoundedRect } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { SPACING } from '../../constants/theme.js';
import { ChartCanvas } from './ChartCanvas.js';
import { describeCompactMoney } from './describeCompactMoney.js';

const CANVAS_HEIGHT = 136;
const LABEL_LINE_HEIGHT = 18;
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 44;
const BAR_RADIUS = 3;
const DAYS_PER_WEEK = 7;

function chooseLabelFormat(period, pointCount) {
  if (period === 'month') return { formatKey: 'format.shortMonth', maxLabelCount: 6 };
  if (pointCount <= DAYS_PER_WEEK) return { formatKey: 'format.shortWeekday', maxLabelCount: 7 };
  return { formatKey: 'format.shortDate', maxLabelCount: 4 };
}

/** Labels every `step`th point. A label is `step` points wide, and centred below its own. */
function DateAxis({ period, points }) {
  const { t } = useTranslation();
  const { formatKey, maxLabelCount } = chooseLabelFormat(period, points.length);
  const step = Math.ceil(points.length / maxLabelCount);
  const startOffset = step % 2 === 0 ? 0.5 : 0;
  const labelCount = Math.floor((points.length - startOffset) / step);
  const dates = Array.from(
    { length: labelCount },
    (_, index) => points[index * step + Math.floor(step / 2)].date,
  );

  return (
    <Row gap={0}>
      <View style={{ flex: startOffset }} />
      {dates.map((date) => (
        <AppText
          key={date}
          tone="muted"
          align="center"
          numberOfLines={1}
          style={[styles.label, { flex: step }]}
        >
          {t(formatKey, { value: date })}
        </AppText>
      ))}
      <View style={{ flex: points.length - startOffset - labelCount * step }} />
    </Row>
  );
}

/** Draws a `buildDateSeries` result as columns. Screen readers get its figures from the rows. */
export function DateChart({ period, points }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const ticks = listAxisTicks(points.map((point) => point.amountPaise));

  // Each grid line meets the middle of its label.
  const inset = (LABEL_LINE_HEIGHT * fontScale) / 2;
  const heightPerPaisa = (CANVAS_HEIGHT - 2 * inset) / (ticks[0] - ticks.at(-1));
  const getY = (amountPaise) => inset + (ticks[0] - amountPaise) * heightPerPaisa;

  function renderShapes(width) {
    const slotWidth = width / points.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_RATIO);
    return (
      <>
        {ticks.map(getY).map((y) => (
          <Line
            key={y}
            p1={{ x: 0, y }}
            p2={{ x: width, y }}
            color={colors.divider}
            strokeWidth={1}
          >
            <DashPathEffect intervals={[3, 3]} />
          </Line>
        ))}
        {points.map(({ date, amountPaise }, index) => (
          <RoundedRect
            key={date}
            x={(index + 0.5) * slotWidth - barWidth / 2}
            y={getY(Math.max(0, amountPaise))}
            width={barWidth}
            height={Math.abs(amountPaise) * heightPerPaisa}
            r={BAR_RADIUS}
            color={amountPaise < 0 ? colors.errorEdge : colors.chartFill}
          />
        ))}
      </>
    );
  }

  return (
    <Row aria-hidden align="flex-start" gap={SPACING.small}>
      <View style={styles.amountAxis}>
        {ticks.map((tick) => (
          <AppText key={tick} tone="muted" align="right" style={styles.label}>
            {describeCompactMoney(t, tick)}
          </AppText>
        ))}
      </View>
      <Column fills gap={0}>
        <Row>
          <ChartCanvas height={CANVAS_HEIGHT} renderShapes={renderShapes} />
        </Row>
        <DateAxis period={period} points={points} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  amountAxis: { height: CANVAS_HEIGHT, justifyContent: 'space-between' },
  label: { fontSize: 12, lineHeight: LABEL_LINE_HEIGHT },
});
