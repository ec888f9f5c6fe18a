import Constants from "expo-constants";

// A phone learns the host that served its bundle from the manifest, and a browser from its address.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? location.hostname;

export const apiUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || "8000"}`;
export const simulatorUrl = `http://${host}:${process.env.EXPO_PUBLIC_SIMULATOR_PORT || "8001"}`;
