const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

// Naming what goes in leaves out all else. A rule has no wildcard that could exclude damaged files.
const BOOK = {
  include: ['books.db', 'books.db-wal', 'books', 'device.db', 'device.db-wal'].map((name) => ({
    $: { domain: 'file', path: `SQLite/${name}` },
  })),
};

/** Android 11 and older read the first, and later ones the second. */
const RULES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': BOOK },
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': BOOK, 'device-transfer': BOOK } },
  },
];

/**
 * Android stops backing up an app whose files pass 25 MB, so the databases get all of that room.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const pointed = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(pointed, [
    'android',
    async (mod) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      for (const { name, xml } of RULES) {
        await XML.writeXMLAsync({ path: join(folder, 'xml', `${name}.xml`), xml });
      }
      return mod;
    },
  ]);
};
