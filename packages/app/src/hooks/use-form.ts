import { CallFailure } from "@hgm/shared/api/client";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { z } from "zod";
import { i18n } from "../i18n/i18n";
import { errorText } from "../services/errors";

type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

interface FormOptions<Values, Schema extends z.ZodType> {
  initial: Values;
  /** The schema that the server checks the same input with. */
  schema: Schema;
  /** From what is typed to what the schema takes, where the two differ. */
  prepare?: (values: Values) => unknown;
  /** Words for a field that breaks a rule of its own, such as an end before the start. */
  messages?: FieldErrors<NoInfer<Values>>;
  submit: (input: z.output<Schema>) => Promise<unknown>;
}

export interface Form<Values> {
  values: Values;
  errors: FieldErrors<Values>;
  /** A failure that concerns no single field, for an `ErrorBanner`. */
  failure: unknown;
  busy: boolean;
  dirty: boolean;
  set: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  /** The props of a text `Field`. */
  field: (name: keyof Values) => {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  };
  submit: () => void;
}

function issueText(issue: z.core.$ZodIssue, typed: unknown, own?: string): string {
  if (typed == null || String(typed).trim() === "") return i18n.t("field.required");
  if (own) return own;
  if (issue.code === "too_small") {
    const limit = Number(issue.minimum);
    return i18n.t(issue.origin === "string" ? "field.tooShort" : "field.tooSmall", { limit });
  }
  if (issue.code === "too_big") {
    const limit = Number(issue.maximum);
    return i18n.t(issue.origin === "string" ? "field.tooLong" : "field.tooBig", { limit });
  }
  const email = issue.code === "invalid_format" && issue.format === "email";
  return i18n.t(email ? "field.email" : "field.invalid");
}

/** A form's values and errors. The device's and the server's objections land beside their field. */
export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const [initial] = useState(options.initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<FieldErrors<Values>>({});
  const [failure, setFailure] = useState<unknown>();

  const sending = useMutation({
    mutationFn: (input: z.output<Schema>) => options.submit(input),
    gcTime: 0,
    onError: (error) => {
      const [detail] = error instanceof CallFailure ? error.details : [];
      const name = detail?.field.split(".")[0];
      if (!name || typeof values[name as keyof Values] !== "string") return setFailure(error);
      setErrors({ [name]: errorText(error) } as FieldErrors<Values>);
    },
  });

  function set<Name extends keyof Values>(name: Name, value: Values[Name]): void {
    setValues((before) => ({ ...before, [name]: value }));
    setErrors((before) => ({ ...before, [name]: undefined }));
  }

  function submit(): void {
    if (sending.isPending) return;
    const parsed = options.schema.safeParse(options.prepare?.(values) ?? values);
    const found: FieldErrors<Values> = {};
    setFailure(undefined);
    for (const issue of parsed.error?.issues ?? []) {
      const name = issue.path[0] as keyof Values;
      if (name in values) found[name] ??= issueText(issue, values[name], options.messages?.[name]);
      else setFailure(issue.message);
    }
    setErrors(found);
    if (parsed.success) sending.mutate(parsed.data);
  }

  return {
    values,
    errors,
    failure,
    busy: sending.isPending,
    dirty: JSON.stringify(values) !== JSON.stringify(initial),
    set,
    field: (name) => ({
      value: String(values[name] ?? ""),
      error: errors[name],
      onChangeText: (text) => set(name, text as Values[typeof name]),
    }),
    submit,
  };
}
