import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export const useServices = () => useContext(ServicesContext);
