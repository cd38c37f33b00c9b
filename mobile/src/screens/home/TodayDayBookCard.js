import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { DayBookStatusBadge } from '../../components/DayBookStatusBadge.js';
import { Column, Row } from '../../components/Flex.js';
import { Panel } from '../../components/Panel.js';
import { ProgressTrack } from '../../components/ProgressTrack.js';
import { SPACING } from '../../constants/theme.js';
import { useCachedEntries } from '../../hooks/useDayBookEntries.js';
import { useStops } from '../../hooks/useStops.js';

export function TodayDayBookCard({ dayBook, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stops, visitedCount, nextStop } = useStops(dayBook, useCachedEntries(dayBook));
  const progress = t('home.dayBook.progress', { visitedCount, count: stops.length });
  const isFinished = dayBook.status !== 'closed' && stops.length > 0 && !nextStop;

  function getOpenLabel() {
    if (dayBook.status === 'closed') return t('home.dayBook.seeSummary');
    return visitedCount === 0 ? t('home.dayBook.start') : t('home.dayBook.continue');
  }

  return (
    <Panel gap={10}>
      <Row>
        <Column fills gap={2}>
          <AppText variant="label" tone="muted">
            {t('home.dayBook.title')}
          </AppText>
          <AppText variant="title" numberOfLines={2}>
            {dayBook.routeName}
          </AppText>
        </Column>
        <DayBookStatusBadge dayBook={dayBook} today={dayBook.date} />
      </Row>
      <ProgressTrack value={visitedCount} total={stops.length} label={dayBook.routeName} />
      <Row wraps gap={SPACING.tiny} justify="space-between">
        <AppText variant="caption" tone="muted">
          {progress}
        </AppText>
        {nextStop && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {t('home.dayBook.next', { name: nextStop.customer.name })}
          </AppText>
        )}
      </Row>
      {isFinished ? (
        <AppButton
          mode="filled"
          icon="lock-outline"
          label={t('dayBooks.close.title')}
          onPress={() => navigation.navigate('CloseDayBook', { dayBookId: dayBook.id })}
        />
      ) : (
        <AppButton mode="filled" icon="arrow-right" label={getOpenLabel()} onPress={onOpen} />
      )}
    </Panel>
  );
}
