/**
 * The format of a persisted slice or of a JSON file. To change a stored shape,
 * increment `version`, add its migration, and pin the result with a fixture.
 *
 * @typedef {object} StorageFormat
 * @property {number} version
 * @property {Record<number, (data: any) => any>} [migrations]
 *   Keyed by the version that each produces. They run before `schema`, so they
 *   must pass an entry of the wrong shape through without throwing.
 * @property {import('@badrap/valita').Type} schema The shape of `version`.
 */

/**
 * Returns `data` in the current version of `format`. Throws when it has the wrong shape.
 *
 * @param {StorageFormat} format
 */
export const parseStoredData = ({migrations = {}, schema}, {version, data}) => {
  const migratedData = Object.entries(migrations)
    .filter(([targetVersion]) => Number(targetVersion) > version)
    .reduce((currentData, [, migrate]) => migrate(currentData), data);
  return schema.parse(migratedData, {mode: 'strip'});
};
