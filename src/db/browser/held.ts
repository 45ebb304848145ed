/** What SQLite's worker tells the page. Only the text of an error crosses over. */
export const FILE_HELD = 'Another page holds a stored file';
