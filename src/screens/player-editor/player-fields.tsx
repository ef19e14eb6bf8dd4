import { type ReactNode, useRef } from 'react';
import { type UseFormReturn } from 'react-hook-form';

import { hostProblem, isUnfinishedAddress, portProblem, readAddress } from '../../model/address';
import {
  duplicateProblem,
  nameProblem,
  passwordProblem,
  type PlayerForm,
  usernameProblem,
} from '../../model/player';
import { useApp } from '../../state/app';
import { FormField } from '../../ui/form-field';

type Props = { form: UseFormReturn<PlayerForm>; playerId: string | null; isLocked: boolean };

export function PlayerFields({ form, playerId, isLocked }: Props): ReactNode {
  const { players, remotes } = useApp();
  const { control, getValues, setValue, setFocus } = form;
  const others = players.state.all.filter((player) => player.id !== playerId);
  const hasStoredPassword =
    playerId !== null && remotes.basic(playerId).connection.clientIfAny() !== null;
  const hostBefore = useRef(getValues('host'));

  /** Shows the address as it will be saved, and moves a port that came with it to its own field. */
  function tidyAddress(): void {
    const address = readAddress(getValues('host'));
    if (!address) return;
    const options = { shouldDirty: true, shouldValidate: true };
    if (address.port !== null) setValue('port', address.port, options);
    setValue('host', address.host, options);
  }

  // Tidying on each key would take the ":8" of a port that is still being typed.
  function tidyIfPasted(text: string): void {
    if (text.length > hostBefore.current.length + 1) tidyAddress();
    hostBefore.current = getValues('host');
  }

  return (
    <>
      <FormField
        readOnly={isLocked}
        control={control}
        name="name"
        label="Display name"
        placeholder="Shop window"
        validate={nameProblem}
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('host')}
      />
      <FormField
        readOnly={isLocked}
        control={control}
        name="host"
        label="IP address"
        hint="The TV shows it while the player starts."
        keyboardType="decimal-pad"
        validate={(host, values) => hostProblem(host) ?? duplicateProblem(values, others)}
        isUnfinished={isUnfinishedAddress}
        onChangeText={tidyIfPasted}
        onBlur={tidyAddress}
      />
      <FormField
        readOnly={isLocked}
        control={control}
        name="port"
        label="Port"
        keyboardType="number-pad"
        validate={portProblem}
        affects={['host']}
      />
      <FormField
        readOnly={isLocked}
        control={control}
        name="username"
        label="Username"
        validate={usernameProblem}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        readOnly={isLocked}
        control={control}
        name="password"
        label="Password"
        isSecret
        hint={
          hasStoredPassword
            ? 'Leave this empty to keep the stored password.'
            : 'A new player’s password is “pi”.'
        }
        validate={hasStoredPassword ? undefined : passwordProblem}
      />
    </>
  );
}
