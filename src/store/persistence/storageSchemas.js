// Schemas for stored collections. Each omits an entry of the wrong shape and
// keeps the others, where valita's own would reject them all.
import * as v from '@badrap/valita';

const parseEntry = (schema, value) => {
  const result = schema.try(value, {mode: 'strip'});
  return result.ok ? result.value : undefined;
};

const buildObject = entries =>
  Object.fromEntries(entries.filter(([, value]) => value !== undefined));

/**
 * For a slice: a field that is omitted gets its initial value. A schema in
 * `schemasByField` must not be `.optional()`.
 */
export const buildSliceSchema = schemasByField =>
  v
    .record()
    .map(state =>
      buildObject(
        Object.entries(schemasByField).map(([field, schema]) => [
          field,
          parseEntry(schema, state[field]),
        ]),
      ),
    );

export const buildArraySchema = itemSchema =>
  v
    .array()
    .map(items =>
      items
        .map(item => parseEntry(itemSchema, item))
        .filter(item => item !== undefined),
    );

export const buildRecordSchema = valueSchema =>
  v
    .record()
    .map(record =>
      buildObject(
        Object.entries(record).map(([key, value]) => [
          key,
          parseEntry(valueSchema, value),
        ]),
      ),
    );

/** For the state of createEntityAdapter. */
export const buildEntityStateSchema = entitySchema =>
  v
    .object({
      ids: buildArraySchema(v.string()),
      entities: buildRecordSchema(entitySchema),
    })
    .map(({ids, entities}) => {
      const validIds = ids.filter(id => entities[id]);
      return {
        ids: validIds,
        entities: buildObject(validIds.map(id => [id, entities[id]])),
      };
    });

export const buildEnumSchema = values =>
  v.union(...values.map(value => v.literal(value)));
