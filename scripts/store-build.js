/**
 * With no backend the app simulates purchases, which a store's customers must never get. Bundling
 * checks this, since EAS reads app.config.ts once before it has fetched the build's variables.
 * @param {Record<string, string | undefined>} env
 */
exports.checkStoreBuild = ({ APP_VARIANT: variant, EXPO_PUBLIC_BACKEND_URL: backend = '' }) => {
  if (!variant) return;
  if (variant !== 'store') throw new Error(`APP_VARIANT is "store" or unset, not "${variant}".`);
  if (!backend.startsWith('https://') || !URL.canParse(backend)) {
    throw new Error(
      `A store build needs EXPO_PUBLIC_BACKEND_URL to be the backend's https address, not "${backend}".`,
    );
  }
};
