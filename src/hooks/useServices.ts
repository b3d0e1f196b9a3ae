import {useContext} from 'react';

import {type Services, ServicesContext} from '@/ServicesContext';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
