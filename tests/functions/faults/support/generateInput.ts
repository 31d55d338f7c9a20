import { cloneDeep, isPlainObject, mapValues, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import type { AnyObjectSchema, SchemaDescription, SchemaFieldDescription } from 'yup';

export type Input = Record<string, unknown>;
export type FieldPath = (string | number)[];

function getMinimum({ tests }: SchemaDescription): number {
  const minimum = tests.find(({ name }) => name === 'min')?.params?.min;
  return Math.max(1, Number(minimum ?? 1));
}

function generateValue(name: string, field: SchemaFieldDescription, valueByName: Input): unknown {
  if (name in valueByName) return valueByName[name];
  if ('fields' in field) return generateFields(field.fields, valueByName);
  if (/Ids?$/.test(name) || !('tests' in field)) {
    throw new Error(`fieldName=${name} needs a value in getFieldValues or getInputOverrides`);
  }
  if ('innerType' in field) {
    const element = field.innerType as SchemaFieldDescription;
    return range(getMinimum(field)).map(() => generateValue(`${name}[]`, element, valueByName));
  }
  if (field.oneOf.length > 0) return field.oneOf[0];
  if (field.type === 'number') return getMinimum(field);
  return field.type === 'boolean' ? true : 'Sample';
}

function generateFields(fields: Record<string, SchemaFieldDescription>, valueByName: Input): Input {
  return mapValues(fields, (field, name) => generateValue(name, field, valueByName));
}

/** A field takes its value from `valueByName` at any depth, and otherwise from its schema. */
export function generateInput(schema: AnyObjectSchema, valueByName: Input): Input {
  return generateFields(schema.describe().fields, valueByName);
}

/** Every field and array element at any depth. */
export function listFields(
  parent: unknown,
  parentPath: FieldPath = [],
): { path: FieldPath; value: unknown }[] {
  if (!Array.isArray(parent) && !isPlainObject(parent)) return [];
  const entries = Array.isArray(parent) ? [...parent.entries()] : Object.entries(parent);
  return entries.flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

/** A `value` of undefined removes the field, as JSON does. */
export function replaceField(input: Input, path: FieldPath, value: unknown): Input {
  return JSON.parse(JSON.stringify(set(cloneDeep(input), path, value)));
}
