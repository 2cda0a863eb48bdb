import type { Services } from '../../application/ports.ts';
import type { Api } from '../access.ts';

export const historyRoutes: (api: Api, services: Services) => void = () => undefined;
