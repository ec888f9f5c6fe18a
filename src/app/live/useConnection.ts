import { useDevice } from "../devices/deviceQueries";
import { useServices } from "../services/ServicesProvider";
import { useStore } from "../services/Store";
import { type Connection, isFresh, type QueryOutcome } from "./Connection";

export interface DeviceConnection {
  /** The phone's connection to the server. */
  readonly status: Connection["status"];
  /** When the shown state arrived, in milliseconds since the epoch; 0 if there is none. */
  readonly lastUpdatedAt: number;
  /** Whether the shown state arrived over the current connection. */
  readonly isFresh: boolean;
  /** Whether the state is fresh and the device is online. */
  readonly canControl: boolean;
}

export function useConnection(): Connection {
  return useStore(useServices().liveConnection.connection);
}

/** Whether a query's data arrived over the current connection. */
export function useIsFresh(query: QueryOutcome): boolean {
  return isFresh(useConnection(), query);
}

export function useDeviceConnection(deviceId: string): DeviceConnection {
  const connection = useConnection();
  const query = useDevice(deviceId);
  const isDeviceFresh = isFresh(connection, query);
  return {
    status: connection.status,
    lastUpdatedAt: query.dataUpdatedAt,
    isFresh: isDeviceFresh,
    canControl: query.data?.online === true && isDeviceFresh,
  };
}
