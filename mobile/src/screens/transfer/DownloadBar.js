import axios from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { useClient } from '../../context/ClientContext.js';
import { useServices } from '../../context/RuntimeContext.js';
import { describeError } from '../../locales/describeError.js';
import { requireSync } from '../../services/requireSync.js';

const BYTES_PER_KB = 1024;
// The screens send valid queries, so a Tally name clash is the only cause of a 400.
const REFUSAL_CAUSES_BY_STATUS = { 400: 'tallyNameClash', 403: 'forbidden', 429: 'serverBusy' };

function describeDownloadError(t, error) {
  if (error.code !== 'DOWNLOAD_FAILED') return describeError(t, error);
  const cause = REFUSAL_CAUSES_BY_STATUS[error.status];
  return describeError(t, { code: error.code, details: { cause } });
}

/** The ActionBar that downloads the API's `path` with the query `params` and shares the file. */
export function DownloadBar({ label, path, params, fileName, mimeType }) {
  const { t } = useTranslation();
  const { api, syncEngine } = useClient();
  const { apiUrl, share } = useServices();
  const [sizeKb, setSizeKb] = useState(0);
  const [error, setError] = useState(null);

  async function shareFile() {
    setError(null);
    try {
      // The file must include what this phone has not sent yet.
      await requireSync(syncEngine);
      // A native download cannot repeat itself after a 401.
      const { accessToken } = await api.refreshSession();
      await share.shareDownload({
        url: axios.getUri({ baseURL: apiUrl, url: path, params }),
        headers: { Authorization: `Bearer ${accessToken}` },
        fileName,
        mimeType,
        onProgress: (byteCount) => setSizeKb(Math.ceil(byteCount / BYTES_PER_KB)),
      });
    } catch (downloadError) {
      setError(downloadError);
    } finally {
      setSizeKb(0);
    }
  }

  return (
    <ActionBar errorMessage={error && describeDownloadError(t, error)}>
      <AppButton
        fills
        mode="filled"
        icon="share-variant-outline"
        label={sizeKb > 0 ? t('transfer.downloading', { sizeKb }) : label}
        onPress={shareFile}
      />
    </ActionBar>
  );
}
