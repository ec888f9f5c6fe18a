import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type PropsWithChildren, useContext } from "react";

import type { Services } from "./createServices";

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: PropsWithChildren<{ readonly services: Services }>) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices must be called below a ServicesProvider");
  return services;
}
