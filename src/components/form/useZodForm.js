import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** Validates a field when it is left and all fields on submit, which focuses the first error. */
export function useZodForm(schema, formOptions) {
  return useForm({ resolver: zodResolver(schema), mode: 'onTouched', ...formOptions });
}
