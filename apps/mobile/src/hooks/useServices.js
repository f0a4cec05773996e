import { useContext } from 'react';

import { ServicesContext } from '../context/ServicesContext';

/** @returns {ReturnType<import('../services/createAppServices').createAppServices>} */
export function useServices() {
  return useContext(ServicesContext);
}
