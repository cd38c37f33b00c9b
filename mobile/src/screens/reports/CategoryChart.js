import { formatShortMoney } from '@pheri/domain/common/money.js';
import { RoundedRect } from '@shopify/react-native-skia';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from '../../components/AppText.js';
import { Row } from '../../components/Flex.js';
import { ChartCanvas } from './ChartCanvas.js';

const LABEL_HEIGHT = 26;
const BAR_HEIGHT = 8;

/**
 * Draws a horizontal bar below the label and amount of each of `bars`: `{ label, amountPaise }`. The
 * full width stands for `totalPaise`, or for the largest amount if that is more.
 */
export function CategoryChart({ bars, totalPaise = 0 }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const rowHeight = LABEL_HEIGHT * fontScale + BAR_HEIGHT;
  const maxPaise = Math.max(1, totalPaise, ...bars.map((bar) => Math.abs(bar.amountPaise)));

  function renderShapes(width) {
    return bars.map(({ amountPaise }, index) => {
      const y = (index + 1) * rowHeight - BAR_HEIGHT;
      const shape = { x: 0, y, height: BAR_HEIGHT, r: BAR_HEIGHT / 2 };
      return (
        <Fragment key={index}>
          <RoundedRect {...shape} width={width} color={colors.divider} />
          <RoundedRect
            {...shape}
            width={(width * Math.abs(amountPaise)) / maxPaise}
            color={amountPaise < 0 ? colors.errorEdge : colors.chartFill}
          />
        </Fragment>
      );
    });
  }

  return (
    <View>
      <Row style={StyleSheet.absoluteFill}>
        <ChartCanvas height={bars.length * rowHeight} renderShapes={renderShapes} />
      </Row>
      {bars.map(({ label, amountPaise }, index) => (
        <Row key={index} accessible align="flex-end" style={[styles.row, { height: rowHeight }]}>
          <AppText variant="caption" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label">{formatShortMoney(amountPaise)}</AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: BAR_HEIGHT + 2 },
  label: { flex: 1 },
});
