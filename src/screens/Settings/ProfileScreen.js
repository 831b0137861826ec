import { profileSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { TextField } from '../../components/TextField.js';
import { showToast } from '../../components/toast/showToast.js';
import { saveProfile } from '../../redux/session/profileThunks.js';
import { selectUser } from '../../redux/session/sessionSelectors.js';
import { syncNow } from '../../redux/sync/syncThunks.js';
import { FullNameField } from '../shared/account/FullNameField.js';
import { SubmitFooter } from '../shared/forms/SubmitFooter.js';
import { useDiscardGuard } from '../shared/forms/useDiscardGuard.js';
import { useServerForm } from '../shared/forms/useServerForm.js';

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const { form, request, submit } = useServerForm({
    schema: profileSchema,
    defaultValues: { name: user.name },
    send: saveAndLeave,
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(profile) {
    await dispatch(saveProfile(profile));
    // Documents print the name from the synced member record.
    dispatch(syncNow());
    showToast({ message: 'Profile saved' });
    guard.leaveScreen();
  }

  return (
    <Screen
      title="Profile"
      onBack={navigation.goBack}
      footer={<SubmitFooter label="Save" request={request} onSubmit={submit} />}
    >
      <FullNameField form={form} enterKeyHint="done" onSubmitEditing={submit} />
      <TextField
        label="E-mail"
        value={user.email}
        editable={false}
        hint="You sign in with this address"
      />
      {guard.dialog}
    </Screen>
  );
}
