import { calculateMapLayout, calculateScaleBar } from '@pheri/domain/attendance/mapLayout.js';
import { Canvas } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { Panel } from '../../components/Panel.js';
import { SPACING } from '../../constants/theme.js';
import { describeCheck, describeDistance } from '../../locales/attendanceTexts.js';
import { MapShapes } from './MapShapes.js';

const MAP_HEIGHT = 280;
// Keeps the pin's head on the canvas, and both markers clear of the scale bar and the north arrow.
const MAP_PADDING = 48;
const MAX_SCALE_BAR_WIDTH = 100;
// Markers closer than this many pixels are hard to tell apart, so a close-up is offered.
const MIN_MARKER_SEPARATION = 32;

function MapViewport({ check, width }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isCloseUp, setIsCloseUp] = useState(false);
  const size = { width, height: MAP_HEIGHT };
  const layout = calculateMapLayout(check, { ...size, padding: MAP_PADDING, isCloseUp });
  const scaleBar = calculateScaleBar(layout.metresPerPixel, MAX_SCALE_BAR_WIDTH);
  const distance = describeDistance(t, scaleBar.distanceM);
  const areMarkersClose =
    check.distanceM > 0 && check.distanceM / layout.metresPerPixel < MIN_MARKER_SEPARATION;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('attendance.map.label', { description: describeCheck(t, check) })}
        style={styles.drawing}
      >
        <Canvas style={size}>
          <MapShapes {...size} layout={layout} gridSpacing={scaleBar.width} colors={colors} />
        </Canvas>
      </View>
      <Column aria-hidden gap={0} align="center" style={styles.north}>
        <AppIcon name="navigation" tone="text" size={18} />
        <AppText variant="badge">{t('attendance.map.north')}</AppText>
      </Column>
      <View accessible aria-label={t('attendance.map.scale', { distance })} style={styles.scale}>
        <AppText variant="badge">{distance}</AppText>
        <View style={[styles.scaleBar, { width: scaleBar.width, borderColor: colors.text }]} />
      </View>
      {(isCloseUp || areMarkersClose) && (
        <View style={styles.zoom}>
          <IconAction
            icon={isCloseUp ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={isCloseUp ? t('attendance.map.zoomOut') : t('attendance.map.zoomIn')}
            onPress={() => setIsCloseUp(!isCloseUp)}
          />
        </View>
      )}
    </>
  );
}

function LegendItem({ icon, tone, label }) {
  return (
    <Row gap={6} style={styles.legendItem}>
      <AppIcon name={icon} tone={tone} size={18} />
      <AppText variant="caption" style={styles.legendLabel}>
        {label}
      </AppText>
    </Row>
  );
}

/** A drawing to scale of where `check` was made, relative to the office or shop. */
export function CheckMap({ check }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  return (
    <Panel isFlush style={styles.panel}>
      <View
        testID="map"
        style={[styles.viewport, { backgroundColor: colors.inputFill }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 2 * MAP_PADDING && <MapViewport key={check.id} check={check} width={width} />}
      </View>
      <Row wraps gap={SPACING.small} style={styles.legend}>
        <LegendItem icon="map-marker" tone="info" label={t('attendance.map.position')} />
        <LegendItem
          icon="circle-outline"
          tone="info"
          label={t('attendance.map.accuracy', { distance: describeDistance(t, check.accuracyM) })}
        />
        {check.distanceM !== null && (
          <>
            <LegendItem
              icon="square-rounded"
              tone="success"
              label={check.referenceCustomerName ?? t('attendance.map.office')}
            />
            <LegendItem
              icon="circle-outline"
              tone="success"
              label={t('attendance.map.allowed', { distance: describeDistance(t, check.radiusM) })}
            />
          </>
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  viewport: { height: MAP_HEIGHT },
  drawing: { pointerEvents: 'none' },
  north: { position: 'absolute', top: SPACING.small, right: SPACING.gap },
  scale: { position: 'absolute', bottom: SPACING.gap, left: SPACING.gap },
  scaleBar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
  zoom: { position: 'absolute', bottom: 0, right: 0 },
  legend: { padding: SPACING.gap },
  legendItem: { flexGrow: 1, flexBasis: '45%' },
  legendLabel: { flex: 1 },
});
