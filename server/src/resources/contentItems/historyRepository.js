/** The unit of the fields that all languages share. Every other unit is a language. */
export const SHARED_UNIT = 'shared';

/**
 * Records a save, with a snapshot of each of `units`. Call it after the
 * versions are written.
 *
 * @param {import('./repository.js').ContentItem} item
 */
export const recordRevision = async (
  client,
  item,
  {units, description, savedBy, formId, now},
) => {
  await client.query(
    `INSERT INTO content_revisions (item_id, revision, saved_at, saved_by, form_id, description)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [item.id, item.revision, now, savedBy, formId, description],
  );
  await client.query(
    `INSERT INTO content_snapshots (item_id, revision, unit, version_id, content)
     SELECT $1, $2, unit, version.id,
       CASE
         WHEN unit = '${SHARED_UNIT}' THEN $4
         WHEN version.id IS NOT NULL THEN jsonb_build_object(
           'fields', fields, 'isReady', is_ready, 'sourceRevision', source_revision)
       END
     FROM unnest($3::text[]) unit
     LEFT JOIN content_versions version ON item_id = $1 AND lang = unit`,
    [item.id, item.revision, units, item.shared],
  );
};

/**
 * Returns the Version or SharedFields that `unit` held at `revision`, or null
 * if the item did not have that language then.
 */
export const findSnapshot = async (pool, {itemId, unit, revision}) => {
  const {rows} = await pool.query(
    `SELECT content FROM content_snapshots
     WHERE item_id = $1 AND unit = $2 AND revision <= $3
     ORDER BY revision DESC LIMIT 1`,
    [itemId, unit, revision],
  );
  return rows[0]?.content ?? null;
};

/**
 * The last change to a unit, made after a form was opened and not by that form.
 *
 * @typedef {object} ConcurrentChange
 * @property {string} unit
 * @property {number} revision
 * @property {Date} savedAt
 * @property {string | null} savedBy
 * @property {object | null} baseContent What the form last loaded or saved.
 */

/** @returns {Promise<Record<string, ConcurrentChange>>} By unit. */
export const findConcurrentChanges = async (
  pool,
  {itemId, baseRevision, formId},
) => {
  const {rows} = await pool.query(
    `WITH snapshot AS NOT MATERIALIZED (
       SELECT *, (revision <= $2 OR form_id = $3) IS TRUE AS is_known_to_form
       FROM content_snapshots JOIN content_revisions USING (item_id, revision)
       WHERE item_id = $1
     )
     SELECT unit, revision, saved_at AS "savedAt", saved_by AS "savedBy",
       (SELECT content FROM snapshot WHERE unit = latest.unit AND is_known_to_form
        ORDER BY revision DESC LIMIT 1) AS "baseContent"
     FROM (
       SELECT DISTINCT ON (unit) * FROM snapshot
       WHERE revision > $2 ORDER BY unit, revision DESC
     ) latest
     WHERE NOT is_known_to_form`,
    [itemId, baseRevision, formId],
  );
  return Object.fromEntries(rows.map(change => [change.unit, change]));
};

const REVISION_COLUMNS =
  'revision, saved_at AS "savedAt", saved_by AS "savedBy", description';

/** Lists one page of an item's saves, latest first. */
export const listRevisions = async (pool, {itemId, limit, offset}) => {
  const {rows: items} = await pool.query(
    `SELECT ${REVISION_COLUMNS} FROM content_revisions
     WHERE item_id = $1 ORDER BY revision DESC LIMIT $2 OFFSET $3`,
    [itemId, limit, offset],
  );
  // Revisions are consecutive, so two index entries give their count.
  const {rows} = await pool.query(
    `SELECT max(revision) - min(revision) + 1 AS count
     FROM content_revisions WHERE item_id = $1`,
    [itemId],
  );
  return {items, totalCount: rows[0].count};
};

/**
 * Returns a save with the claims that were reviewed in it. `units` lists those
 * of `candidateUnits` that the item had by then, each with `isChanged`.
 */
export const findRevision = async (
  pool,
  {itemId, revision, candidateUnits},
) => {
  const {rows} = await pool.query(
    `SELECT ${REVISION_COLUMNS},
       NOT EXISTS (
         SELECT FROM content_revisions WHERE item_id = $1 AND revision = $2 - 1
       ) AS "isFirst",
       ARRAY(
         SELECT json_build_object('unit', candidate, 'isChanged', latest.revision = $2)
         FROM unnest($3::text[]) candidate, LATERAL (
           SELECT revision FROM content_snapshots
           WHERE item_id = $1 AND unit = candidate AND revision <= $2
           ORDER BY revision DESC LIMIT 1
         ) latest
       ) AS units,
       ARRAY(
         SELECT json_build_object('lang', lang, 'sentence', sentence)
         FROM claim_reviews WHERE item_id = $1 AND revision = $2
       ) AS "reviewedClaims"
     FROM content_revisions WHERE item_id = $1 AND revision = $2`,
    [itemId, revision, candidateUnits],
  );
  return rows[0];
};

/** Lists everything that `unit` has ever held. */
export const listSnapshots = async (pool, {itemId, unit}) => {
  const {rows} = await pool.query(
    'SELECT content FROM content_snapshots WHERE item_id = $1 AND unit = $2',
    [itemId, unit],
  );
  return rows.map(({content}) => content);
};
