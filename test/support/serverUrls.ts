export function getServerUrl(variableName: "API_URL" | "SIMULATOR_URL" | "APP_URL") {
  const urls = { API_URL: process.env.API_URL, SIMULATOR_URL: process.env.SIMULATOR_URL, APP_URL: process.env.APP_URL };
  const url = urls[variableName];
  if (!url) throw new Error(`${variableName} is not set. Only test/acceptance and test/browser have a back end.`);
  return url;
}
