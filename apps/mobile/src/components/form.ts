import { formatQuantity, quantityText, readQuantity, scaleOf } from '@turboprop/aero';
import { ok, type Quantity, type Result, type UnitPrefs } from '@turboprop/domain';
import { getIn, useFormik, type FormikValues } from 'formik';
import { z } from 'zod';

/** Figures are in stored units. */
export interface FigureRule {
  min?: number;
  max?: number;
  /** The figure that the field was filled from. It comes back unrounded while its text is unchanged. */
  kept?: number;
}

/** Text as one of the app's readers takes it. A refusal becomes the field's error. */
export const readText = <T>(read: (text: string) => Result<T>) =>
  z.string().transform((text, context) => {
    const result = read(text);
    if (result.success) return result.data;
    context.addIssue(result.error.message);
    return z.NEVER;
  });

/** Text in the pilot's units, read as a figure in stored units. */
export function typedFigure(quantity: Quantity, units: UnitPrefs, rule: FigureRule = {}) {
  const { min = -Infinity, max = Infinity, kept } = rule;
  const limit = (edge: number, round: 'up' | 'down') =>
    formatQuantity(edge, quantity, units, { round });
  return readText((text) =>
    kept !== undefined && text === quantityText(kept, quantity, units)
      ? ok(kept)
      : readQuantity(text, quantity, units),
  )
    .refine((figure) => figure >= min, { error: () => `Must be at least ${limit(min, 'up')}` })
    .refine((figure) => figure <= max, { error: () => `Must be at most ${limit(max, 'down')}` })
    .meta({ unit: scaleOf(quantity, units).unit, signed: Number.isFinite(min) && min < 0 });
}

/** As `typedFigure`, where a blank field is an answer. */
export function optionalFigure(...args: Parameters<typeof typedFigure>) {
  const figure = typedFigure(...args);
  return z
    .string()
    .transform((text): string | undefined => (text.trim() === '' ? undefined : text))
    .pipe(figure.optional())
    .meta(figure.meta()!);
}

/** The first message for each field, by its Formik path, such as `seats.0.arm`. */
function messagesOf({ error }: z.ZodSafeParseResult<unknown>): Record<string, string> {
  const issues = [...(error?.issues ?? [])].reverse();
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

/** The rule of the field at a path, inside any objects and arrays. */
function ruleAt(schema: unknown, [key, ...rest]: string[]): z.ZodType | undefined {
  if (key === undefined) return schema as z.ZodType | undefined;
  if (schema instanceof z.ZodPipe) return ruleAt(schema.in, [key, ...rest]);
  if (schema instanceof z.ZodArray) return ruleAt(schema.element, rest);
  return schema instanceof z.ZodObject ? ruleAt(schema.shape[key], rest) : undefined;
}

interface FormOptions<Values, Output> {
  initial: Values;
  schema: z.ZodType<Output>;
  onSubmit?: (output: Output) => unknown;
  /** For a form with no button: errors show as they are typed. */
  live?: boolean;
}

export type Form<Values extends FormikValues, Output> = ReturnType<typeof useForm<Values, Output>>;

/** A Formik form whose rules are a zod schema. Errors show once the pilot has tried to submit. */
export function useForm<Values extends FormikValues, Output>(options: FormOptions<Values, Output>) {
  const { initial, schema, onSubmit, live } = options;
  const formik = useFormik<Values>({
    initialValues: initial,
    // Formik validates a turn late, in which an answer would stand beside figures that it is not for.
    validateOnChange: false,
    validate: (values) => messagesOf(schema.safeParse(values)) as never,
    onSubmit: async (values) => onSubmit?.(schema.parse(values)),
  });
  const parsed = schema.safeParse(formik.values);
  const errors = live || formik.submitCount > 0 ? messagesOf(parsed) : {};
  const bind = (path: string) => ({
    value: getIn(formik.values, path),
    onChange: (value: unknown) => void formik.setFieldValue(path, value),
  });

  /** Spread into a `TextField` or a `NumberField`. A figure brings its unit. */
  function field(path: string) {
    const { value, onChange } = bind(path);
    const figure = ruleAt(schema, path.split('.'))?.meta();
    return {
      ...(figure as { unit?: string; signed?: boolean } | undefined),
      value: (value ?? '') as string,
      onChangeText: onChange,
      error: errors[path],
    };
  }

  return {
    ...formik,
    errors,
    /** Undefined while any field is wrong. */
    output: parsed.data,
    field,
    /** Spread into a `Choice` or a `Toggle`. */
    bind,
  };
}
