import { Canvas } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A Skia canvas that fills the free width of a Row, and shows `renderShapes(width)`. */
export function ChartCanvas({ height, renderShapes }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Canvas style={{ width, height }}>{renderShapes(width)}</Canvas>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'none' },
});
