import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { FormTextField } from '../../components/common/FormTextField';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { matchesFamilyName } from '../../utils/familyName';

/** Leaving on the last device, which deletes the family. */
export function DeleteFamilyForm({ familyName }) {
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const { session } = useServices();
  const { control, handleSubmit } = useForm({ defaultValues: { typedName: '' } });
  const deletion = useSubmission({ mutationFn: () => session.deleteFamily({ familyName }) });

  function validateName(text) {
    return matchesFamilyName(text, familyName) || `Type “${familyName}” to confirm.`;
  }

  const footer = (
    <>
      <ErrorMessage error={deletion.error} />
      <Button
        label="Delete family for good"
        variant="danger"
        onPress={handleSubmit(() => deletion.submit())}
      />
    </>
  );

  return (
    <Screen title="Leave family" footer={footer}>
      <ScreenIntro
        illustration={<IconBadge name="trash" size={64} color="fee" tint="surface" />}
        title={`Delete “${familyName}”?`}
        message="This is the last device, so leaving deletes every card, point, photo and video. A recovery code can't bring them back."
      />
      <FormTextField
        control={control}
        name="typedName"
        rules={{ validate: validateName }}
        label="Type the family name to confirm"
        placeholder="Family name"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListGroup title="Before you go">
        <ListRow
          title="Moving to a new phone?"
          subtitle="Invite it, and nothing is lost"
          leading={!hasLargeText && <IconBadge name="qr-code" />}
          onPress={() => navigation.navigate('Invite')}
        />
        <ListRow
          title="Keep a copy"
          subtitle="Export your statement"
          leading={!hasLargeText && <IconBadge name="calendar" />}
          onPress={() => navigation.popTo('Tabs', { screen: 'Statement' })}
        />
      </ListGroup>
    </Screen>
  );
}
