import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** `resetOptions` for a form whose `values` change while it is open. */
export const KEEP_USER_INPUT = {
  keepDirtyValues: true,
  keepDirty: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/** A form validated by `getSchema(values)`, so that a field's rule can depend on another field. */
export function useSchemaForm(getSchema, formOptions) {
  return useForm({
    resolver: (values, ...resolverArguments) =>
      zodResolver(getSchema(values))(values, ...resolverArguments),
    ...formOptions,
  });
}
