import { once } from "node:events";
import { createServer } from "node:http";
import axios from "axios";
import { expect, onTestFinished, test, vi } from "vitest";
import { createApiClient } from "./createApiClient";

/** A client of a loopback server that answers every request with `handleRequest`. */
async function connectClient(handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  return createApiClient(`http://127.0.0.1:${server.address().port}`);
}

const createResponseHandler = (status, body) => (_request, response) =>
  response.writeHead(status).end(body);

test("a pull sends the token and the cursor with its microseconds", async () => {
  const handleRequest = vi.fn(createResponseHandler(200, "{}"));
  const since = "2027-01-14T12:00:00.123456Z";

  await (await connectClient(handleRequest)).pullChanges("abc", { since });

  const [{ headers, url }] = handleRequest.mock.calls[0];
  expect(headers.authorization).toBe("Bearer abc");
  expect(decodeURIComponent(url)).toBe(`/sync?since=${since}`);
});

test("an error keeps the code and details that the API gave it", async () => {
  const body = { code: "code_cooldown", message: "Too soon", retryAfterSeconds: 42 };
  const client = await connectClient(createResponseHandler(429, JSON.stringify(body)));
  await expect(client.requestCode({ email: "first@example.com" })).rejects.toMatchObject(body);
});

test.each([
  ["a closed connection", (request) => request.destroy()],
  ["a Wi-Fi login page", createResponseHandler(200, "<html>Log in</html>")],
  ["an empty 200", createResponseHandler(200, "")],
  ["a proxy's 401", createResponseHandler(401, "<html>Unauthorized</html>")],
  ["a proxy's 502", createResponseHandler(502, "")],
])("%s confirms neither a push nor a deletion", async (_name, handleRequest) => {
  const client = await connectClient(handleRequest);
  await expect(client.pushChanges("abc", {})).rejects.toMatchObject({ code: "unreachable" });
  await expect(client.deleteAccount("abc")).rejects.toMatchObject({ code: "unreachable" });
});

test("requests time out after 10 s", () => {
  const createInstance = vi.spyOn(axios, "create");
  createApiClient("http://127.0.0.1");
  expect(createInstance.mock.results[0].value.defaults.timeout).toBe(10_000);
});

test("a build without a URL fails with not_configured", async () => {
  const request = createApiClient(undefined).requestCode({ email: "first@example.com" });
  await expect(request).rejects.toMatchObject({ code: "not_configured" });
});
