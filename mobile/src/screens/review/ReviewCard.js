import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { Row } from '../../components/Flex.js';
import { Panel } from '../../components/Panel.js';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { ReviewActionButton } from './ReviewActionButton.js';
import { ReviewFields } from './ReviewFields.js';
import { ReviewHeading } from './ReviewHeading.js';
import { getReviewTone, ReviewStatus } from './ReviewStatus.js';
import { useReviewActions } from './useReviewActions.js';

export function ReviewCard({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mainActions } = useReviewActions(entry);

  return (
    <Panel edge={getReviewTone(entry)} gap={10}>
      <Pressable
        role="button"
        accessibilityHint={t('review.openDetails')}
        onPress={() => navigation.navigate('ReviewEntry', { reviewItemId: entry.id })}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <ReviewHeading entry={entry}>
          <AppIcon name="chevron-right" />
        </ReviewHeading>
      </Pressable>
      <ReviewStatus entry={entry}>
        {entry.op === 'update' && <ReviewFields entry={entry} />}
      </ReviewStatus>
      {mainActions.length > 0 && (
        // The key resets the buttons' state when the list recycles this card.
        <Row key={entry.id} align="stretch">
          {mainActions.map((action) => (
            <ReviewActionButton key={action} fills entry={entry} action={action} />
          ))}
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -SPACING.tiny,
    marginRight: -SPACING.small,
  },
  pressed: { opacity: 0.6 },
});
