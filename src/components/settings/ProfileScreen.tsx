import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { TEXT_DETAILS } from '../../services/logs/logFields';
import {
  PROFILE_FIELD_NAMES,
  profileSchema,
  type Profile,
} from '../../services/settings/profileSchema';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import { ControlledTextField } from '../forms/ControlledTextField';
import { useUnsavedChangesGuard } from '../forms/useUnsavedChangesGuard';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useExclusiveRunner } from '../ui/useExclusiveAction';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { profile } = useServices();
  const runWrite = useWrite();
  const runAction = useExclusiveRunner();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: profile.state.getState(),
    mode: 'onChange',
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);

  async function saveProfile(values: Profile): Promise<void> {
    if (!(await runWrite(() => profile.updateValue(() => values)))) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen
      footer={
        <Button
          label="Save"
          isDisabled={!formState.isValid}
          onPress={() => runAction(handleSubmit(saveProfile))}
        />
      }
    >
      <Text color="textMuted">Each new log starts with these. Earlier records don’t change.</Text>
      {PROFILE_FIELD_NAMES.map((name) => (
        <ControlledTextField
          key={name}
          control={control}
          name={name}
          label={TEXT_DETAILS[name].label}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
    </FormScreen>
  );
}
