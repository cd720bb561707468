import { shareAsync } from 'expo-sharing';
import { nativeExportFile } from './native-export-file';

const mockContentsByUri = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      exists: mockContentsByUri.has(uri),
      write: (content: string) => mockContentsByUri.set(uri, content),
      delete: () => {
        if (!mockContentsByUri.delete(uri)) {
          throw new Error(`${uri} does not exist`);
        }
      },
    };
  }),
}));

beforeEach(() => mockContentsByUri.clear());

describe('native export file', () => {
  it('writes the export to the cache directory', async () => {
    await nativeExportFile.shareContent('{}');

    expect([...mockContentsByUri]).toEqual([['file:///cache/candlewire-data.json', '{}']]);
  });

  it('shares the file as JSON', async () => {
    await nativeExportFile.shareContent('{}');

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/candlewire-data.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('leaves no copy of several exports', async () => {
    await nativeExportFile.shareContent('{}');
    await nativeExportFile.shareContent('{"holdings":[]}');

    await nativeExportFile.deleteCopy();

    expect([...mockContentsByUri]).toEqual([]);
  });

  it('has nothing to delete before the first export', async () => {
    await expect(nativeExportFile.deleteCopy()).resolves.toBeUndefined();
  });
});
