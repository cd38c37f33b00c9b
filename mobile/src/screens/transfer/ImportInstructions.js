import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { IconCircle } from '../../components/IconCircle.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { useIsOnline } from '../../context/RuntimeContext.js';
import { useListExport } from './useListExport.js';

const STEP_NAMES = ['choose', 'check', 'confirm'];

export function ImportInstructions({ kind }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { shareList, recordCount } = useListExport(kind);
  const source = recordCount > 0 ? 'list' : 'template';

  return (
    <ScrollBody>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('transfer.start.offline')} />
      )}
      <RowGroup>
        {STEP_NAMES.map((name, index) => (
          <ListRow
            key={name}
            leading={<IconCircle text={String(index + 1)} />}
            title={t(`transfer.start.${name}`)}
            subtitle={t(`transfer.${kind}.${name}Hint`)}
          />
        ))}
      </RowGroup>
      <FieldGroupCard
        icon="file-excel-outline"
        title={t(`transfer.start.${source}Title`)}
        description={t(`transfer.start.${source}Hint`)}
      >
        <AppButton
          icon="share-variant-outline"
          label={t(`transfer.start.${source}Share`)}
          onPress={shareList}
        />
      </FieldGroupCard>
    </ScrollBody>
  );
}
