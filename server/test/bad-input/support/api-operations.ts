import { readFileSync } from 'node:fs';

interface Schema {
  $ref?: string;
  allOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  type?: string;
  format?: string;
  pattern?: string;
  enum?: string[];
}

interface OperationObject {
  parameters?: { in: 'path' | 'query'; name: string; required: boolean; schema: Schema }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
}

export interface Field {
  location: 'path' | 'query' | 'body';
  name: string;
  isRequired: boolean;
  schema: Schema;
}

export interface Operation {
  method: string;
  path: string;
  fields: Field[];
}

const document: OpenApiDocument = JSON.parse(readFileSync('openapi.json', 'utf8'));

/** Every route of the API. A route whose body is a union appears once per variant. */
export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).flatMap(([method, operation]) =>
    listFieldsPerVariant(operation).map((fields) => ({
      method: method.toUpperCase(),
      path,
      fields,
    })),
  ),
);

function listFieldsPerVariant({ parameters = [], requestBody }: OperationObject): Field[][] {
  const urlFields = parameters.map((parameter) => ({
    location: parameter.in,
    name: parameter.name,
    isRequired: parameter.required,
    schema: resolveSchema(parameter.schema),
  }));
  const body = resolveSchema(requestBody?.content['application/json'].schema ?? {});
  return (body.oneOf ?? [body]).map((variant) => [...urlFields, ...listBodyFields(variant)]);
}

function listBodyFields({ properties = {}, required = [] }: Schema): Field[] {
  return Object.entries(properties).map(([name, schema]) => ({
    location: 'body',
    name,
    isRequired: required.includes(name),
    schema: resolveSchema(schema),
  }));
}

function resolveSchema(schema: Schema): Schema {
  const reference = schema.$ref ?? schema.allOf?.[0]?.$ref;
  const name = reference?.split('/').at(-1);
  return name === undefined ? schema : document.components.schemas[name]!;
}
