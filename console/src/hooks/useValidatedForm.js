import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

export function useValidatedForm(schema, defaultValues) {
  return useForm({ resolver: yupResolver(schema), defaultValues });
}
