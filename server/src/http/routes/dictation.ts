import type { Services } from '../../application/ports.ts';
import type { Api } from '../access.ts';

export const dictationRoutes: (api: Api, services: Services) => void = () => undefined;
