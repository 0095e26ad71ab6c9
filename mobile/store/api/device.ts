import type { ThunkExtra } from '../thunk';
import { api } from './base';

const SHORT_ID_LENGTH = 6;

const deviceApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The code by which the back office lists this phone. */
    getShortDeviceId: build.query<string, void>({
      queryFn: async (_, { extra }) => {
        const deviceId = await (extra as ThunkExtra).signInStorage.getDeviceId();
        return { data: deviceId.slice(-SHORT_ID_LENGTH).toUpperCase() };
      },
    }),
  }),
});

export const { useGetShortDeviceIdQuery } = deviceApi;
