// Writes the server's limits and choices as plain data, for screens that should not load zod.
import { nameOf, type NamedSchemas, type Schema } from './json-schema';

function definedValues<T>(
  schemas: NamedSchemas,
  pick: (schema: Schema) => T | undefined,
): Record<string, T> | undefined {
  const entries = Object.entries(schemas).flatMap(([name, schema]) => {
    const value = pick(schema);
    return value === undefined ? [] : [[name, value] as const];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function limitsSource(schemas: NamedSchemas): string {
  function range(schema: Schema): { min?: number; max?: number } | undefined {
    if (schema.$ref) return range(schemas[nameOf(schema.$ref)] ?? {});
    const [only, ...others] = schema.oneOf?.filter(({ type }) => type !== 'null') ?? [];
    if (only && others.length === 0) return range(only);
    const min = schema.minLength ?? schema.minimum ?? schema.minItems;
    const max = schema.maxLength ?? schema.maximum ?? schema.maxItems;
    return max === undefined && !min ? undefined : { min: min ?? 0, max };
  }
  function fields(schema: Schema): NamedSchemas {
    const parts = schema.oneOf ?? schema.allOf ?? [];
    return parts.reduce((all, part) => ({ ...all, ...fields(part) }), schema.properties ?? {});
  }
  const limits = definedValues<object>(schemas, (s) => range(s) ?? definedValues(fields(s), range));
  const enums = definedValues(schemas, (schema) => schema.enum);
  return Object.entries({ limits, enums })
    .map(([name, data]) => `export const ${name} = ${JSON.stringify(data ?? {})} as const;`)
    .join('\n\n');
}
