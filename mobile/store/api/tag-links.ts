import {
  linkTag,
  listRefusedTagLinks,
  resolveRefusedTagLink,
  type NewTagLink,
  type RefusedTagLink,
} from '../../services/database/tag-links';
import { api, createCaptureWrite, createRead, createWrite } from './base';

export const tagLinksApi = api.injectEndpoints({
  endpoints: (build) => ({
    linkTag: build.mutation<void, NewTagLink>({
      queryFn: createCaptureWrite(linkTag),
      invalidatesTags: ['Worker', 'TagLink'],
    }),
    listRefusedTagLinks: build.query<RefusedTagLink[], void>({
      queryFn: createRead(listRefusedTagLinks),
      providesTags: ['TagLink', 'Worker'],
    }),
    resolveRefusedTagLink: build.mutation<void, { id: string; resolution: 'move' | 'discard' }>({
      queryFn: createWrite(resolveRefusedTagLink),
      invalidatesTags: ['Worker', 'TagLink'],
    }),
  }),
});

export const { useLinkTagMutation, useListRefusedTagLinksQuery, useResolveRefusedTagLinkMutation } =
  tagLinksApi;
