import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";
import { TEST_DATABASE_URL } from "./database.js";

/** Starts a loopback proxy to the test database, so a test can cut MySQL off without stopping it. */
export async function startDatabaseProxy() {
  const target = new URL(TEST_DATABASE_URL);
  const sockets = new Set<Socket>();
  let disconnectText: string | undefined;

  const server = createServer((socket) => {
    const upstream = connect(Number(target.port || 3306), target.hostname);
    sockets.add(socket);
    socket.on("data", (packet) => {
      if (disconnectText && packet.includes(disconnectText)) socket.destroy();
    });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(TEST_DATABASE_URL);
  url.host = `127.0.0.1:${server.address().port}`;

  const proxy = {
    databaseUrl: url.href,
    disconnectOnQuery(text: string) {
      disconnectText = text;
    },
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    restart: () => once(server.listen(Number(url.port), "127.0.0.1"), "listening"),
  };
  onTestFinished(proxy.stop);
  return proxy;
}
