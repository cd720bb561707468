import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from './export-file';

const FILE_NAME = 'candlewire-data.json';

export const nativeExportFile: ExportFile = {
  // The file outlives the sheet, because on Android the receiving app may read it later.
  async shareContent(json) {
    const file = new File(Paths.cache, FILE_NAME);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteCopy() {
    const file = new File(Paths.cache, FILE_NAME);
    if (file.exists) {
      file.delete();
    }
  },
};
