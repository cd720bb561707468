import { setStringAsync } from 'expo-clipboard';
import type { ExportFile } from '@/services/export-file/export-file';
import { showSnackbar } from '@/stores/snackbar-store';

export const fakeExportFile: ExportFile = {
  shareContent: async (json) => {
    await setStringAsync(json);
    showSnackbar({ message: 'The dev share sheet copied the export to the clipboard.' });
  },
  deleteCopy: () => Promise.resolve(),
};
