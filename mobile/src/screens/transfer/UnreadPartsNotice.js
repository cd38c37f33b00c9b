import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';

const MAX_LISTED_ROW_COUNT = 30;

function joinRowNumbers(rowNumbers) {
  const text = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  return rowNumbers.length > MAX_LISTED_ROW_COUNT ? `${text}…` : text;
}

/** Names the sheets, columns and total rows of a file that the import does not read. */
export function UnreadPartsNotice({ layout }) {
  const { t } = useTranslation();
  const mappedIndexes = Object.values(layout.columnMapping);
  const unreadParts = {
    sheets: layout.sheetNames.filter((name) => name !== layout.sheetName).join(', '),
    columns: layout.columns
      .filter(({ index, samples }) => samples.length > 0 && !mappedIndexes.includes(index))
      .map(({ header }) => header)
      .join(', '),
    rows: joinRowNumbers(layout.skippedRowNumbers),
  };
  const lines = Object.entries(unreadParts)
    .filter(([, names]) => names)
    .map(([part, names]) => t(`transfer.unread.${part}`, { names }));

  return lines.length > 0 ? <Notice message={lines.join('\n')} /> : null;
}
