import { DEV_PORTS, LOOPBACK_HOST } from '@/dev/stack/addresses';

export const APP_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.app}`;
export const BACK_OFFICE_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.backOffice}`;
export const TEST_MEDIA_DIRECTORY = '.cache/test-stack/media';
