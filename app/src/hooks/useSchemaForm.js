import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form validated by `getSchema(values)`, so that a field's rule can depend on another field. */
export function useSchemaForm(getSchema, formOptions) {
  return useForm({
    resolver: (values, ...resolverArguments) =>
      zodResolver(getSchema(values))(values, ...resolverArguments),
    ...formOptions,
  });
}
