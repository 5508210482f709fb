import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useLevelPreselection } from './useLevelPreselection';

function renderForm() {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { level: 'mid' } });
    return { form, preselectLevel: useLevelPreselection(form) };
  });
  return {
    typeTitleWithLevel: level => act(() => result.current.preselectLevel(level)),
    chooseLevel: level => act(() => result.current.form.setValue('level', level)),
    getLevel: () => result.current.form.getValues('level'),
  };
}

test('selects the level of the title', () => {
  const form = renderForm();
  form.typeTitleWithLevel('senior');
  expect(form.getLevel()).toBe('senior');
});

test('restores the earlier level when the title loses its seniority word', () => {
  const form = renderForm();
  form.typeTitleWithLevel('lead');
  form.typeTitleWithLevel(null);
  expect(form.getLevel()).toBe('mid');
});

test('keeps a level that the user chose while the title implies the same level as before', () => {
  const form = renderForm();
  form.typeTitleWithLevel('senior');
  form.chooseLevel('lead');
  form.typeTitleWithLevel('senior');
  expect(form.getLevel()).toBe('lead');
});
