import type { Endpoint } from "@hgm/shared/api/endpoint";
import { problemSchema } from "@hgm/shared/schemas/common";
import { OpenAPIHono, z } from "@hono/zod-openapi";
import { version } from "../../package.json";

const json = (schema: z.ZodType) => ({ "application/json": { schema } });
const bytes = (type: string) => ({
  [type]: { schema: { type: "string", format: "binary" } as const },
});

export function describeApi(endpoints: Endpoint[], publicUrl: string): object {
  const api = new OpenAPIHono();
  const registry = api.openAPIRegistry;
  registry.registerComponent("securitySchemes", "user", {
    type: "http",
    scheme: "bearer",
    description: "An access token",
  });
  registry.registerComponent("securitySchemes", "device", {
    type: "http",
    scheme: "bearer",
    description: "The device's own secret",
  });

  for (const {
    method,
    path,
    summary,
    auth = "user",
    query,
    body,
    upload,
    reply,
    download,
    status,
  } of endpoints) {
    const params = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
    const takes = body ? json(body) : upload && bytes("application/octet-stream");
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, "{$1}"),
      summary,
      security: auth === "none" ? [] : [{ [auth]: [] }],
      request: {
        params: z.object(Object.fromEntries(params)),
        query,
        body: takes && { content: takes, required: true },
      },
      responses: {
        [status ?? 200]: {
          description: "Done",
          content: reply ? json(reply) : download ? bytes(download) : undefined,
        },
        default: { description: "Refused", content: json(problemSchema) },
      },
    });
  }
  return api.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Hunting Group Map", version },
    servers: [{ url: publicUrl }],
  });
}
