import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A TCP proxy between one app and the server. Disconnecting it cuts HTTP and the live channel, like airplane mode. */
export class NetworkSwitch {
  private readonly server = createServer((socket) => this.forwardSocket(socket));
  private readonly sockets = new Set<Socket>();
  private isConnected = true;

  private constructor(private readonly targetUrl: URL) {}

  static async start(targetUrl: string) {
    const networkSwitch = new NetworkSwitch(new URL(targetUrl));
    await once(networkSwitch.server.listen(0, "127.0.0.1"), "listening");
    return networkSwitch;
  }

  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  disconnect() {
    this.isConnected = false;
    this.sockets.forEach((socket) => socket.destroy());
  }

  /** Stops forwarding on the open connections without closing them, like a lost signal. */
  stallConnections() {
    this.sockets.forEach((socket) => socket.unpipe());
  }

  reconnect() {
    this.isConnected = true;
  }

  stop() {
    this.disconnect();
    this.server.close();
  }

  private forwardSocket(appSocket: Socket) {
    if (!this.isConnected) {
      appSocket.destroy();
      return;
    }
    const serverSocket = connect(Number(this.targetUrl.port), this.targetUrl.hostname);
    this.pipeSocket(appSocket, serverSocket);
    this.pipeSocket(serverSocket, appSocket);
  }

  private pipeSocket(source: Socket, destination: Socket) {
    this.sockets.add(source);
    source.setNoDelay();
    source.on("error", () => destination.destroy());
    source.on("close", () => this.sockets.delete(source));
    source.pipe(destination);
  }
}
