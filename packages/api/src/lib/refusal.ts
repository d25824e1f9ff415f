import type { Problem } from "@hgm/shared/schemas/common";
import type { z } from "zod";

/** A call that is turned down for a reason that its caller is told. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Problem["details"],
  ) {
    super(message);
  }

  get problem(): Problem {
    return { error: this.code, message: this.message, details: this.details };
  }
}

/** Also the answer for what exists but is not the caller's to see. */
export function notFound(what: string): Refusal {
  return new Refusal(404, "not_found", `There is no such ${what}.`);
}

export function badField(field: string, message: string, code: string = "invalid_input"): Refusal {
  return new Refusal(400, code, `${field}: ${message}`, [{ field, message }]);
}

export function overLimit(limit: number, what: string): Refusal {
  return new Refusal(409, "limit_reached", `The limit is ${limit} ${what}.`);
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const details = result.error.issues
    .slice(0, 10)
    .map((issue) => ({ field: issue.path.join(".") || "body", message: issue.message }));
  throw new Refusal(
    400,
    "invalid_input",
    details.map(({ field, message }) => `${field}: ${message}`).join("; "),
    details,
  );
}
