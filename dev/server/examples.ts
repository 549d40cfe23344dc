import { HOUR, plus } from '@watchround/core/time';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface ExampleOptions {
  io: 'input' | 'output';
  now: string;
  /** Returns the UUID for a field such as `postId`. */
  getId(fieldName: string): string;
}

/**
 * Builds the smallest valid value of `schema`. A field with a pattern or a refinement supplies its
 * own value through `.meta({ examples })`. Instants increase in field order, so starts precede ends.
 */
export function createExample(schema: z.ZodType, { io, now, getId }: ExampleOptions): unknown {
  let instantCount = 0;

  function buildString({ format, minLength = 0, maxLength }: JsonSchema, name: string): string {
    if (format === 'uuid') return getId(name);
    if (format === 'date') return now.slice(0, 10);
    // Output schemas declare times as plain strings.
    if (format === 'date-time' || io === 'output') return plus(now, instantCount++ * HOUR);
    return 'Example'.padEnd(minLength, '1').slice(0, maxLength);
  }

  function buildObject({ properties = {}, required = [] }: JsonSchema): object {
    return Object.fromEntries(
      required.map((key) => [key, buildValue((properties[key] ?? {}) as JsonSchema, key)]),
    );
  }

  function buildValue(node: JsonSchema, name: string): unknown {
    const literals = node.examples ?? node.enum ?? ('const' in node ? [node.const] : undefined);
    if (literals) return literals[0];
    const variants = node.anyOf ?? node.oneOf;
    if (variants) return buildValue(variants[0]!, name);
    if (node.allOf) return Object.assign({}, ...node.allOf.map((part) => buildValue(part, name)));
    switch ([node.type].flat()[0]) {
      case 'object':
        return buildObject(node);
      case 'array':
        return (node.prefixItems ?? Array(node.minItems || 1).fill(node.items)).map((item) =>
          buildValue(item, name.replace(/s$/, '')),
        );
      case 'string':
        return buildString(node, name);
      case 'number':
      case 'integer':
        return Math.min(Math.max(1, node.minimum ?? 1), node.maximum ?? Infinity);
      case 'boolean':
        return true;
      default:
        return null;
    }
  }

  return buildValue(z.toJSONSchema(schema, { io, unrepresentable: 'any' }), '');
}
