// The part of JSON Schema that the server's OpenAPI document uses.
export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  pattern?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  additionalProperties?: Schema | boolean;
  oneOf?: Schema[];
  anyOf?: Schema[];
  allOf?: Schema[];
}

export type NamedSchemas = Record<string, Schema>;

export function nameOf(ref: string): string {
  return ref.slice(ref.lastIndexOf('/') + 1);
}

/** The names that `part` refers to at any depth, each after those that it depends on. */
export function namesUsedBy(part: unknown, schemas: NamedSchemas): string[] {
  const direct = [...JSON.stringify(part).matchAll(/"\$ref":"([^"]+)"/g)].map(([, ref = '']) =>
    nameOf(ref),
  );
  return [...new Set(direct.flatMap((name) => [...namesUsedBy(schemas[name], schemas), name]))];
}
