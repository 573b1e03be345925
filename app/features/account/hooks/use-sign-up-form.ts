import { signUpEndpoint } from '@eme/protocol/features/account/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { showFormProblem } from '@/components/show-form-problem';
import { client } from '@/core/client';
import { lastServerAddress, serverAddressSchema } from '../server-address';

const schema = signUpEndpoint.input.extend({ server: serverAddressSchema });

export function useSignUpForm() {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '', handle: '', email: '', password: '', server: lastServerAddress() },
  });

  function submit(): Promise<void> {
    return form.handleSubmit(async ({ server, ...fields }) => {
      const result = await client.signUp(server, fields);
      if (!result.ok) showFormProblem(form, result.problem, submit);
    })();
  }

  return { form, submit };
}
