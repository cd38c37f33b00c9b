import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { IconAction } from '../../components/IconAction.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { ImportInstructions } from './ImportInstructions.js';
import { ImportPreview } from './ImportPreview.js';
import { ImportResult } from './ImportResult.js';
import { describeImportError } from './importTexts.js';
import { useSpreadsheetImport } from './useSpreadsheetImport.js';

function ConfirmButton({ kind, preview, isRunning, onPress }) {
  const { t } = useTranslation();
  const count = preview ? preview.rows.length - preview.unchangedRowCount : 0;
  const label =
    count > 0 ? t(`transfer.${kind}.confirm`, { count }) : t('transfer.preview.nothingToImport');
  return (
    <AppButton
      fills
      mode="filled"
      label={isRunning ? t('transfer.start.reading') : label}
      disabled={isRunning || count === 0}
      onPress={onPress}
    />
  );
}

export default function ImportScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { draft, result, error, isRunning, pickFile, changeOptions, confirmImport } =
    useSpreadsheetImport(kind);
  useDiscardGuard(!result && Object.keys(draft?.options ?? {}).length > 0);
  const title = t(`transfer.${kind}.import`);
  const errorMessage = error && describeImportError(t, error);

  if (result) {
    return (
      <StackScreen title={title} subtitle={draft.file.fileName}>
        <ImportResult kind={kind} result={result} />
      </StackScreen>
    );
  }

  if (!draft) {
    return (
      <StackScreen title={title}>
        <ImportInstructions kind={kind} />
        <ActionBar errorMessage={errorMessage}>
          <AppButton
            fills
            mode="filled"
            icon="folder-open-outline"
            label={isRunning ? t('transfer.start.reading') : t('transfer.start.pick')}
            onPress={pickFile}
          />
        </ActionBar>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={title}
      subtitle={draft.file.fileName}
      actions={
        <IconAction
          icon="folder-open-outline"
          label={t('transfer.start.pickAnother')}
          onPress={pickFile}
        />
      }
    >
      <ImportPreview
        kind={kind}
        draft={draft}
        isRunning={isRunning}
        onChangeOptions={changeOptions}
      />
      <ActionBar errorMessage={errorMessage}>
        <ConfirmButton
          kind={kind}
          preview={draft.preview}
          isRunning={isRunning}
          onPress={confirmImport}
        />
      </ActionBar>
    </StackScreen>
  );
}
