export const MANIFEST_ARGUMENTS = ['--manifest-path', 'server/Cargo.toml'];

/** Selects the server entry that has the real data sources. */
export const PRODUCTION_ENTRY_ARGUMENTS = [
  ...MANIFEST_ARGUMENTS,
  '--bin',
  'stock-advisor-server',
];

/** Selects the server entry that has sample data. */
export const DEV_ENTRY_ARGUMENTS = [
  ...MANIFEST_ARGUMENTS,
  '--example',
  'dev-server',
];
