import type {
  Schema,
  SchemaDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

type JsonSchema = Record<string, unknown>;

const LIMIT_KEYWORDS: Record<string, [minimum: string, maximum: string]> = {
  string: ['minLength', 'maxLength'],
  number: ['minimum', 'maximum'],
  array: ['minItems', 'maxItems'],
};

function convertConstraints({ type, tests, oneOf, nullable }: SchemaDescription): JsonSchema {
  const constraints: JsonSchema = {};
  const [minimumKeyword, maximumKeyword] = LIMIT_KEYWORDS[type] ?? [];
  for (const { name, params = {} } of tests) {
    if (name === 'integer') constraints.type = 'integer';
    if (minimumKeyword && 'min' in params) constraints[minimumKeyword] = params.min;
    if (maximumKeyword && 'max' in params) constraints[maximumKeyword] = params.max;
    if (params.regex instanceof RegExp) constraints.pattern = params.regex.source;
  }
  if (oneOf.length > 0) constraints.enum = nullable ? [...oneOf, null] : oneOf;
  if (nullable) constraints.nullable = true;
  return constraints;
}

function convertDescription(description: SchemaDescription): JsonSchema {
  if (description.type === 'mixed') return {};
  const jsonSchema: JsonSchema = { type: description.type, ...convertConstraints(description) };
  if (description.type === 'array') {
    jsonSchema.items = convertDescription(
      (description as SchemaInnerTypeDescription).innerType as SchemaDescription,
    );
  }
  if (description.type === 'object') {
    const fields = Object.entries((description as SchemaObjectDescription).fields) as [
      string,
      SchemaDescription,
    ][];
    jsonSchema.properties = Object.fromEntries(
      fields.map(([name, field]) => [name, convertDescription(field)]),
    );
    jsonSchema.required = fields.filter(([, field]) => !field.optional).map(([name]) => name);
  }
  return jsonSchema;
}

/** For OpenAPI and Fastify's response serializer, which omits undeclared fields. */
export function convertToJsonSchema(schema: Schema): JsonSchema {
  return convertDescription(schema.describe());
}
