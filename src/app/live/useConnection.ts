import type { UseQueryResult } from "@tanstack/react-query";

import { useDevice } from "../devices/deviceQueries";
import { useServices } from "../services/ServicesProvider";
import { useStore } from "../services/Store";
import type { Connection } from "./LiveConnection";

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
export function useIsFresh({ isSuccess, dataUpdatedAt }: Pick<UseQueryResult, "isSuccess" | "dataUpdatedAt">): boolean {
  const connection = useConnection();
  return connection.status === "live" && isSuccess && dataUpdatedAt >= connection.liveSince;
}

export function useDeviceConnection(deviceId: string): DeviceConnection {
  const connection = useConnection();
  const { data: device, dataUpdatedAt, isSuccess } = useDevice(deviceId);
  const isFresh = useIsFresh({ isSuccess, dataUpdatedAt });
  return {
    status: connection.status,
    lastUpdatedAt: dataUpdatedAt,
    isFresh,
    canControl: isFresh && device?.online === true,
  };
}
