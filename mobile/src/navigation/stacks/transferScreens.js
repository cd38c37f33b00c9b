import Gstr1ExportScreen from '../../screens/transfer/Gstr1ExportScreen.js';
import ImportExportScreen from '../../screens/transfer/ImportExportScreen.js';
import ImportScreen from '../../screens/transfer/ImportScreen.js';
import TallyExportScreen from '../../screens/transfer/TallyExportScreen.js';
import TallyNamesScreen from '../../screens/transfer/TallyNamesScreen.js';

export const TRANSFER_SCREENS = {
  ImportExport: ImportExportScreen,
  Import: ImportScreen,
  TallyExport: TallyExportScreen,
  TallyNames: TallyNamesScreen,
  Gstr1Export: Gstr1ExportScreen,
};
