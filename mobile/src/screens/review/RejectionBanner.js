import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { IconCircle } from '../../components/IconCircle.js';
import { Panel } from '../../components/Panel.js';
import { SPACING } from '../../constants/theme.js';
import { useClient } from '../../context/ClientContext.js';
import { describeRejections } from '../../locales/describeRejections.js';
import { getReviewItemId, watchRejections } from '../../services/review/watchRejections.js';

// Clears the tab bar and a screen's ActionBar.
const BOTTOM_OFFSET = 84;

function RejectionPanel({ rejections, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { title, body } = describeRejections(t, rejections);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [title, body]);

  function openReview() {
    const reviewItemId = rejections.length === 1 ? getReviewItemId(rejections[0].item) : undefined;
    onClose();
    navigation.dispatch(StackActions.push('NeedsReview', { reviewItemId }));
  }

  return (
    <Panel
      isTinted
      gap={SPACING.small}
      style={[
        styles.banner,
        { bottom: insets.bottom + BOTTOM_OFFSET, borderColor: colors.errorEdge },
      ]}
    >
      <Row align="flex-start">
        <IconCircle icon="alert-circle-outline" tone="error" />
        <Column fills gap={2}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" tone="muted" numberOfLines={4}>
            {body}
          </AppText>
        </Column>
      </Row>
      <Row align="stretch">
        <AppButton fills label={t('review.later')} onPress={onClose} />
        <AppButton fills mode="filled" label={t('review.view')} onPress={openReview} />
      </Row>
    </Panel>
  );
}

/** Announces the rejections that a sync brings, above any screen, until the user answers. */
export function RejectionBanner() {
  const client = useClient();
  const [rejections, setRejections] = useState([]);

  useEffect(() => {
    function addRejections(added) {
      const addedIds = new Set(added.map(({ item }) => getReviewItemId(item)));
      const isSuperseded = ({ item }) => addedIds.has(getReviewItemId(item));
      setRejections((shown) => [...shown.filter((earlier) => !isSuperseded(earlier)), ...added]);
    }
    return watchRejections(client, addRejections);
  }, [client]);

  if (rejections.length === 0) return null;
  return <RejectionPanel rejections={rejections} onClose={() => setRejections([])} />;
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: SPACING.small, right: SPACING.small, borderWidth: 2 },
});
