import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { Panel } from '../../components/Panel.js';
import { RemoteStatus } from '../../components/RemoteStatus.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { getRecordRoute } from '../../navigation/getRecordRoute.js';
import { ReviewActionButton } from './ReviewActionButton.js';
import { ReviewDetails } from './ReviewDetails.js';
import { ReviewHeading } from './ReviewHeading.js';
import { getReviewTone, ReviewStatus } from './ReviewStatus.js';
import { useReviewActions } from './useReviewActions.js';

function ReviewEntryBody({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mainActions, otherActions } = useReviewActions(entry);
  const hasRecord = entry.status === 'accepted' && entry.op !== 'delete';
  const recordRoute = hasRecord && getRecordRoute(entry.entity, entry.recordId);

  return (
    <>
      <SyncingScrollBody>
        <Panel edge={getReviewTone(entry)} gap={10}>
          <ReviewHeading entry={entry} />
          <ReviewStatus entry={entry} />
        </Panel>
        <ReviewDetails entry={entry} />
        {otherActions.map((action) => (
          <ReviewActionButton key={action} entry={entry} action={action} />
        ))}
      </SyncingScrollBody>
      {mainActions.length > 0 && (
        <ActionBar>
          {mainActions.map((action) => (
            <ReviewActionButton key={action} fills entry={entry} action={action} />
          ))}
        </ActionBar>
      )}
      {recordRoute && (
        <ActionBar>
          <AppButton
            fills
            mode="filled"
            label={t('review.openRecord')}
            onPress={() => navigation.navigate(recordRoute.name, recordRoute.params)}
          />
        </ActionBar>
      )}
    </>
  );
}

export default function ReviewEntryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { reviewItemId } = params;
  const openEntry = useReviewEntries().find(({ id }) => id === reviewItemId);
  const { record, query } = useRecordOrFetch('reviewItem', openEntry ? undefined : reviewItemId);
  const entry = openEntry ?? record;
  const isDecided = entry && entry.status !== 'open';

  return (
    <StackScreen title={isDecided ? t('review.decidedTitle') : t('review.title')}>
      {entry ? <ReviewEntryBody entry={entry} /> : <RemoteStatus query={query} />}
    </StackScreen>
  );
}
