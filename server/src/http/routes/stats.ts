import type { Services } from '../../application/ports.ts';
import type { Api } from '../access.ts';

export const statsRoutes: (api: Api, services: Services) => void = () => undefined;
