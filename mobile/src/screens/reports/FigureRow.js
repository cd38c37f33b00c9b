import { formatShortMoney } from '@pheri/domain/common/money.js';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { SPACING } from '../../constants/theme.js';
import { joinDetails } from '../../locales/joinDetails.js';

/**
 * A report's row. Unlike a ListRow's subtitle, `details` run below the amount too, and wrap between
 * items and not within a figure. Falsy items are left out.
 */
export function FigureRow({ title, amountPaise, amountTone, details, onPress }) {
  const amount = formatShortMoney(amountPaise);
  const texts = details.filter(Boolean);
  const label = joinDetails(title, amount, ...texts);
  const content = (
    <Column gap={2} style={styles.row}>
      <Row align="flex-start">
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="strong" tone={amountPaise < 0 ? 'error' : amountTone}>
          {amount}
        </AppText>
      </Row>
      <Row wraps gap={0} align="baseline">
        {texts.map((text, index) => (
          <AppText key={index} variant="caption" tone="muted" style={styles.detail}>
            {index < texts.length - 1 ? `${text} ·` : text}
          </AppText>
        ))}
      </Row>
    </Column>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label}>
        {content}
      </View>
    );
  }
  return (
    <TouchableRipple role="button" aria-label={label} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: 10 },
  title: { flex: 1 },
  detail: { flexShrink: 1, marginRight: SPACING.tiny },
});
