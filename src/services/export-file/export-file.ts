/** The JSON file that holds the user's exported data. */
export interface ExportFile {
  /** Writes the file and opens the share sheet. Resolves when the sheet closes. */
  shareContent(json: string): Promise<void>;
  /** Deletes the app's own copy, if there is one. */
  deleteCopy(): Promise<void>;
}
