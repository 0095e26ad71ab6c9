import { getMasterData, type MasterData } from '../../services/database/master-data';
import { api, createRead } from './base';

export const masterDataApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMasterData: build.query<MasterData, void>({
      queryFn: createRead(getMasterData),
      providesTags: ['MasterData'],
    }),
  }),
});

export const { useGetMasterDataQuery } = masterDataApi;
