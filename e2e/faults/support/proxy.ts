import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { LOOPBACK } from "./processes";

export type TcpProxy = { url: string; dropConnections(): void; close(): void };

/** A TCP proxy in front of a server process, so that the test can drop its connections. */
export const startProxy = async (targetPort: number): Promise<TcpProxy> => {
  const sockets = new Set<Socket>();
  const forwardData = (source: Socket, target: Socket) => {
    sockets.add(source);
    source.setNoDelay().pipe(target);
    source.on("error", () => target.destroy());
    source.on("close", () => {
      sockets.delete(source);
      target.destroySoon();
    });
  };
  const server = createServer((phone) => {
    const upstream = connect(targetPort, LOOPBACK);
    forwardData(phone, upstream);
    forwardData(upstream, phone);
  }).listen(0, LOOPBACK);
  await once(server, "listening");

  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    dropConnections,
    close: () => {
      server.close();
      dropConnections();
    }
  };
};
