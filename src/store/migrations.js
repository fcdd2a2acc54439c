/**
 * To change the shape of a persisted slice, increment `STATE_VERSION`, add the step that converts the previous version
 * under the new number, and add a fixture to tests/store/fixtures/. A step that has shipped never changes.
 */
export const STATE_VERSION = 1;

/** @type {import('redux-persist').MigrationManifest} */
export const stateMigrations = {};
