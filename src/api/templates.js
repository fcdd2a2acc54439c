import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';
import { patchQuery } from '@/cache/patch-query';

/** @typedef {import('./schema').components['schemas']['TemplateDetail']} Template */
/** @typedef {import('./schema').components['schemas']['TemplateContent']} TemplateContent */

export function getTemplatesQueryOptions(apiClient) {
  return {
    queryKey: queryKeys.templates,
    /** @returns {Promise<Template[]>} */
    queryFn: async ({ signal }) => (await apiClient.get('/templates', { signal })).data.items,
  };
}

export function useTemplates() {
  return useQuery(getTemplatesQueryOptions(useApiClient()));
}

/** Stores a new version of `templateId`, or a new template when it is undefined. `mutate` takes a `TemplateContent`. */
export function useSaveTemplate(templateId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (content) =>
      (await (templateId ? apiClient.put(`/templates/${templateId}`, content) : apiClient.post('/templates', content)))
        .data,
    onSuccess: (savedTemplate) =>
      updateTemplates(queryClient, (templates) => [savedTemplate, ...omitTemplate(templates, savedTemplate.id)]),
  });
}

/** `mutate` takes the template's id. */
export function useRetireTemplate() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (templateId) => apiClient.delete(`/templates/${templateId}`),
    onSuccess: (_, templateId) => updateTemplates(queryClient, (templates) => omitTemplate(templates, templateId)),
  });
}

function omitTemplate(templates, templateId) {
  return templates.filter(({ id }) => id !== templateId);
}

function updateTemplates(queryClient, update) {
  patchQuery(queryClient, queryKeys.templates, update);
  queryClient.invalidateQueries({ queryKey: queryKeys.templates });
}
