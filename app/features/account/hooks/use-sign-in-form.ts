import { ownDeviceSchema, type OwnDevice } from '@eme/protocol/core/devices';
import { signInEndpoint } from '@eme/protocol/features/account/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { showFormProblem } from '@/components/show-form-problem';
import { client } from '@/core/client';
import { lastServerAddress, serverAddressSchema } from '../server-address';

const schema = signInEndpoint.input.extend({ server: serverAddressSchema });

export function useSignInForm() {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '', server: lastServerAddress() },
  });
  /** The account's devices, when one has to go before this one can join. */
  const [devicesAtLimit, setDevicesAtLimit] = useState<OwnDevice[]>();

  function submit(replaceDeviceId?: string): Promise<void> {
    setDevicesAtLimit(undefined);
    return form.handleSubmit(async ({ server, ...credentials }) => {
      const result = await client.signIn(server, credentials, replaceDeviceId);
      if (result.ok) return;
      if (result.problem.code === 'too_many_devices')
        setDevicesAtLimit(ownDeviceSchema.array().parse(result.problem.context));
      else showFormProblem(form, result.problem, () => submit(replaceDeviceId));
    })();
  }

  return { form, submit, devicesAtLimit, keepDevices: () => setDevicesAtLimit(undefined) };
}
