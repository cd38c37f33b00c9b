import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme.js';
import { AppText } from './AppText.js';

const SELECTED_CHIP_INSET = 140;

function getChipColors(colors, isSelected, isOnBrand) {
  if (isOnBrand) {
    return isSelected
      ? { tone: 'brandShade', backgroundColor: colors.onBrand, borderColor: colors.onBrand }
      : { tone: 'onBrand', borderColor: colors.onBrand };
  }
  return isSelected
    ? { tone: 'onBrand', backgroundColor: colors.brandFill, borderColor: colors.brandFill }
    : { tone: 'text', borderColor: colors.chipOutline };
}

function ChoiceChip({ label, isSelected, isOnBrand, role = 'radio', onPress, onLayout }) {
  const { colors } = useTheme();
  const { tone, ...colorStyle } = getChipColors(colors, isSelected, isOnBrand);
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, colorStyle]}>
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

/**
 * Chooses one of `options`, each `{ value, label }`. The chips scroll sideways to the edges of the
 * screen, or with `wraps` continue on further lines. `isOnBrand` is for a tab's header.
 */
export function ChoiceChips({ options, value, onChange, wraps, isOnBrand }) {
  const scrollRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value];

  // A link may select a chip that is past the edge of the screen.
  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  const chips = options.map((option) => (
    <ChoiceChip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      isOnBrand={isOnBrand}
      onPress={() => onChange(option.value)}
      onLayout={({ nativeEvent: { layout } }) =>
        setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
      }
    />
  ));

  if (wraps) {
    return (
      <View role="radiogroup" style={styles.wrapping}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

/** Chooses any number of `options`; `values` holds the chosen ones. */
export function ToggleChips({ options, values, onChange }) {
  function toggleValue(value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <View style={styles.wrapping}>
      {options.map(({ value, label }) => (
        <ChoiceChip
          key={value}
          role="checkbox"
          label={label}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.small,
    marginVertical: -SPACING.tiny,
  },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.gutter,
    marginVertical: -SPACING.tiny,
  },
  scrollContent: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
});
