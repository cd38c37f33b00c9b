import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { Column, Row } from './Flex.js';
import { IconCircle } from './IconCircle.js';

/**
 * A two-line row. It starts with an `icon` or a `leading` element, and ends with a `value` above a
 * `trailing` element such as a badge. A pressable row with neither ends with a chevron.
 */
export function ListRow({
  icon,
  iconTone,
  leading,
  title,
  titleTone,
  subtitle,
  value,
  valueTone,
  isStruckOut,
  trailing,
  onPress,
}) {
  const hasEnd = Boolean(value || trailing);
  const content = (
    <Row style={styles.row}>
      {icon ? <IconCircle icon={icon} tone={iconTone} /> : leading}
      <Column fills gap={2}>
        <AppText variant="strong" tone={titleTone} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {hasEnd && (
        <Column gap={2} align="flex-end" style={styles.end}>
          {Boolean(value) && (
            <AppText
              variant="strong"
              tone={isStruckOut ? 'muted' : valueTone}
              style={isStruckOut && styles.struckOut}
            >
              {value}
            </AppText>
          )}
          {trailing}
        </Column>
      )}
      {!hasEnd && onPress && <AppIcon name="chevron-right" />}
    </Row>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: 14, paddingVertical: 10 },
  end: { maxWidth: '55%' },
  struckOut: { textDecorationLine: 'line-through' },
});
