import { z } from 'zod'

import { isFields } from './publication'

import type { Fields } from './publication'

export interface Fault {
  path: PropertyKey[]
  message: string
}

export function refuse(faults: Fault[]): void {
  if (faults.length > 0)
    throw new z.ZodRealError(faults.map(fault => ({ code: 'custom', ...fault })))
}

/** Takes `Build muscle` for `build_muscle`, `"3"` for 3, and the title 300 for text. */
function tidyValue(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value !== 'string')
    return typeof value === 'number' && schema instanceof z.ZodString ? String(value) : value
  const text = value.trim()
  if (schema instanceof z.ZodEnum)
    return text.toLowerCase().replace(/[\s-]+/g, '_')
  return schema instanceof z.ZodNumber && /^-?\d+$/.test(text) ? Number(text) : text
}

function tidy(schema: z.core.$ZodType, value: unknown, path: PropertyKey[], faults: Fault[]): unknown {
  if (schema instanceof z.ZodOptional)
    return tidy(schema.unwrap(), value, path, faults)
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((element, index) => tidy(schema.element, element, [...path, index], faults))
  if (!(schema instanceof z.ZodObject) || !isFields(value))
    return tidyValue(schema, value)
  return Object.fromEntries(Object.entries(value).flatMap(([name, field]) => {
    if (Object.hasOwn(schema.shape, name))
      return [[name, tidy(schema.shape[name] as z.ZodType, field, [...path, name], faults)]]
    faults.push({ path: [...path, name], message: 'There is no such field' })
    return []
  }))
}

/** Parses fields that a person typed. An unknown one, which the schema would drop, is most likely a typing mistake. */
export function parseTyped<Output>(schema: z.ZodType<Output>, fields: Fields): Output {
  const faults: Fault[] = []
  const { data, error } = schema.safeParse(tidy(schema, fields, [], faults), {
    error: ({ input }) => input === undefined ? 'Missing' : undefined,
  })
  refuse([...faults, ...error?.issues ?? []])
  return data as Output
}
