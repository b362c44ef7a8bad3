import { randomUUID } from 'node:crypto';
import { resolveSchema } from './openapi.ts';

/** A value that satisfies `schemaOrReference`, so that one corrupted field reaches the handler. */
export function createSample(schemaOrReference, samplesByField, fieldName = '') {
  const schema = resolveSchema(schemaOrReference);
  const [alternative] = schema.oneOf ?? schema.anyOf ?? schema.allOf ?? [];
  if (alternative) return createSample(alternative, samplesByField, fieldName);
  if (schema.enum) return schema.enum[0];

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          createSample(property, samplesByField, name),
        ])
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () =>
        createSample(schema.items, samplesByField, fieldName)
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return (
        samplesByField.find(([pattern]) => pattern.test(fieldName))?.[1] ??
        (schema.format === 'uuid' ? randomUUID() : 'text')
      );
  }
}

/** Every copy of `value` in which one field, at any depth, or the whole is `replacement`. */
export function corruptEachField(value, replacement) {
  if (typeof value !== 'object' || value === null) return [replacement];
  const corruptedCopies = Object.entries(value).flatMap(([key, field]) =>
    corruptEachField(field, replacement).map(corrupted =>
      Object.assign(structuredClone(value), { [key]: corrupted })
    )
  );
  return [replacement, ...corruptedCopies];
}
