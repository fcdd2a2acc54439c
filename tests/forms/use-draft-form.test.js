import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { object } from 'yup';

import { useDraftForm } from '@/forms/use-draft-form';
import { draftsReducer } from '@/store/drafts-slice';

const createStore = () => configureStore({ reducer: { drafts: draftsReducer } });

async function renderForm(store) {
  const { result } = await renderHook(
    () => {
      const { form, clearDraft } = useDraftForm({
        draftKey: 'form',
        schema: object(),
        defaultValues: { name: '', prompts: [{ label: '' }] },
      });
      return { form, clearDraft, isDirty: form.formState.isDirty };
    },
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );
  return result;
}

test('a reopened form has the earlier input and counts as changed', async () => {
  const store = createStore();
  const first = await renderForm(store);
  await act(() => first.current.form.setValue('name', 'Maya'));

  const second = await renderForm(store);

  expect(second.current.form.getValues('name')).toBe('Maya');
  expect(second.current.isDirty).toBe(true);
});

test('a restored nested value can be edited', async () => {
  const store = createStore();
  const first = await renderForm(store);
  await act(() => first.current.form.setValue('prompts.0.label', 'What'));
  const second = await renderForm(store);

  await act(() => second.current.form.setValue('prompts.0.label', 'What happened?'));

  expect(store.getState().drafts.form.prompts).toEqual([{ label: 'What happened?' }]);
});

test('a cleared draft is not saved again by a reset', async () => {
  const store = createStore();
  const result = await renderForm(store);
  await act(() => result.current.form.setValue('name', 'Maya'));

  await act(() => {
    result.current.clearDraft();
    result.current.form.reset();
  });

  expect(store.getState().drafts).toEqual({});
});
