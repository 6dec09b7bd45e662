// Prints the schemas of openapi.yaml as valita schemas. They check types only:
// a newer server may add a language or a topic to an enum.
const PRIMITIVE_SOURCES = {
  boolean: 'v.boolean()',
  integer: 'v.number()',
  number: 'v.number()',
  string: 'v.string()',
};

const getReferencedName = ({$ref}) => $ref.split('/').at(-1);

const getIdentifier = name => `${name[0].toLowerCase()}${name.slice(1)}Schema`;

/** Returns a module with the schema of each JSON response, and of its parts. */
export const printSchemas = ({paths, components}) => {
  // In dependency order, since a schema's parts are printed before it.
  const declarationsByName = new Map();

  const printReference = reference => {
    const name = getReferencedName(reference);
    const source = printSchema(components.schemas[name]);
    declarationsByName.set(
      name,
      `export const ${getIdentifier(name)} = ${source};`,
    );
    return getIdentifier(name);
  };

  const printProperties = ({properties, required = []}) =>
    Object.entries(properties).map(
      ([name, schema]) =>
        `${name}: ${printSchema(schema)}${required.includes(name) ? '' : '.optional()'}`,
    );

  const printType = schema => {
    if (schema.$ref) {
      return printReference(schema);
    }
    if (schema.allOf) {
      const properties = schema.allOf.flatMap(part =>
        part.$ref ? `...${printReference(part)}.shape` : printProperties(part),
      );
      return `v.object({${properties}})`;
    }
    if (schema.type === 'object') {
      return `v.object({${printProperties(schema)}})`;
    }
    if (schema.type === 'array') {
      return `v.array(${printSchema(schema.items)})`;
    }
    if (!PRIMITIVE_SOURCES[schema.type]) {
      throw new Error(`Unsupported schema: ${JSON.stringify(schema)}`);
    }
    return PRIMITIVE_SOURCES[schema.type];
  };

  const printSchema = schema =>
    `${printType(schema)}${schema.nullable ? '.nullable()' : ''}`;

  const responseEntries = Object.entries(paths).flatMap(([route, {get}]) => {
    const schema = get?.responses[200]?.content?.['application/json']?.schema;
    return schema?.$ref ? `'${route}': ${printReference(schema)}` : [];
  });

  return [
    "import * as v from '@badrap/valita';",
    ...declarationsByName.values(),
    `export const GET_RESPONSE_SCHEMAS = {${responseEntries}};`,
  ].join('\n\n');
};
