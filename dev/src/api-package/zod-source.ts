// Writes one zod schema for each named schema that a request can hold, so forms check what the server checks.
import { nameOf, namesUsedBy, type NamedSchemas, type Schema } from './json-schema';

const preamble = `import * as z from 'zod';

// The web app's content policy forbids the eval that zod would try.
z.config({ jitless: true });`;

function bounds(min?: number, max?: number): string {
  return (min === undefined ? '' : `.min(${min})`) + (max === undefined ? '' : `.max(${max})`);
}

function object({ properties, required = [], additionalProperties: rest }: Schema): string {
  if (!properties) return `z.record(z.string(), ${zod(typeof rest === 'object' ? rest : {})})`;
  const fields = Object.entries(properties).map(
    ([name, field]) =>
      `${JSON.stringify(name)}: ${zod(field)}${required.includes(name) ? '' : '.optional()'}`,
  );
  return `z.object({${fields.join(', ')}})`;
}

const byType: Record<string, (schema: Schema) => string> = {
  null: () => 'z.null()',
  boolean: () => 'z.boolean()',
  integer: (s) => `z.int()${bounds(s.minimum, s.maximum)}`,
  number: (s) => `z.number()${bounds(s.minimum, s.maximum)}`,
  string: (s) =>
    `z.string()${bounds(s.minLength, s.maxLength)}` +
    (s.pattern ? `.regex(${String(new RegExp(s.pattern, 'u'))})` : ''),
  array: (s) => `z.array(${zod(s.items ?? {})})${bounds(s.minItems, s.maxItems)}`,
  object,
};

function zod(schema: Schema): string {
  if (schema.$ref) return nameOf(schema.$ref);
  if (schema.enum) {
    return `z.${schema.type === 'string' ? 'enum' : 'literal'}(${JSON.stringify(schema.enum)})`;
  }
  if (schema.allOf) return schema.allOf.map(zod).reduce((all, part) => `${all}.and(${part})`);
  const choices = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.oneOf ?? schema.anyOf);
  if (!choices) return byType[String(schema.type)]?.(schema) ?? 'z.unknown()';
  const values = choices.filter(({ type }) => type !== 'null').map(zod);
  const union = values.length === 1 ? values.join() : `z.union([${values.join()}])`;
  return values.length < choices.length ? `${union}.nullable()` : union;
}

export function zodSource(requestBodies: unknown[], schemas: NamedSchemas): string {
  // A sync request carries cells as free JSON, so no body names the character form's schema.
  const forms = 'Character' in schemas ? [{ $ref: 'Character' }] : [];
  const lines = namesUsedBy([requestBodies, forms], schemas).map(
    (name) => `export const ${name} = ${zod(schemas[name] ?? {})};`,
  );
  return [preamble, ...lines].join('\n\n');
}
