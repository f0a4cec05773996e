import { Button } from '../../components/common/Button';
import { ErrorMessage } from '../../components/common/ErrorMessage';
import { FactList } from '../../components/common/FactList';
import { IconBadge } from '../../components/common/IconBadge';
import { InlineMessage } from '../../components/common/InlineMessage';
import { Screen } from '../../components/common/Screen';
import { ScreenIntro } from '../../components/common/ScreenIntro';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSubmission } from '../../hooks/useSubmission';
import { selectActiveDevices, selectFamily } from '../../store/selectors/family';
import { selectWaitingChangeCount } from '../../store/selectors/sync';
import { formatCount } from '../../utils/points';
import { DeleteFamilyForm } from './DeleteFamilyForm';

const CONSEQUENCES = [
  {
    icon: 'phone-portrait',
    title: 'This device is cleared',
    subtitle: 'Cards, points and photos are erased from it.',
  },
  {
    icon: 'people',
    title: 'The family carries on',
    subtitle: 'Your other devices keep everything.',
  },
  {
    icon: 'qr-code',
    title: 'You can come back',
    subtitle: 'All you need is a new invite.',
  },
];

export function LeaveFamilyScreen({ navigation }) {
  const { session } = useServices();
  const familyName = useAppStore(state => selectFamily(state)?.name);
  const isLastDevice = useAppStore(state => selectActiveDevices(state).length === 1);
  const leave = useSubmission({ mutationFn: () => session.leaveFamily() });

  if (isLastDevice && !leave.isPending) return <DeleteFamilyForm familyName={familyName} />;

  const footer = (
    <>
      <ErrorMessage error={leave.error} />
      <Button label="Leave family" variant="danger" onPress={leave.submit} />
      <Button label="Stay" variant="text" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen title="Leave family" footer={footer}>
      <ScreenIntro
        illustration={<IconBadge name="log-out" size={64} color="fee" tint="surface" />}
        title={`Leave “${familyName}”?`}
      />
      <UnsentDataWarnings />
      <FactList facts={CONSEQUENCES} />
    </Screen>
  );
}

function UnsentDataWarnings() {
  const changeCount = useAppStore(selectWaitingChangeCount);
  const uploadCount = useAppStore(state => Object.keys(state.uploads).length);
  const changes = formatCount(changeCount, "change hasn't", "changes haven't");
  const uploads = formatCount(uploadCount, "photo or video hasn't", "photos or videos haven't");

  return (
    <>
      {changeCount > 0 && (
        <InlineMessage
          icon="cloud-offline"
          message={`${changes} been sent yet. Connect to the internet before you leave.`}
        />
      )}
      {uploadCount > 0 && (
        <InlineMessage
          variant="error"
          icon="images"
          message={`${uploads} uploaded yet, and will be lost if you leave now.`}
        />
      )}
    </>
  );
}
