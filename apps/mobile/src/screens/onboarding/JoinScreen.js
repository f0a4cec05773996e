import { Screen } from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectFamily } from '../../store/selectors/family';
import { parseInviteText } from '../../utils/inviteText';
import { AlreadyInFamilyState } from './AlreadyInFamilyState';
import { InviteConfirmation } from './InviteConfirmation';
import { InviteForm } from './InviteForm';

const TITLE = 'Join family';

/** Scanned, pasted and opened invites all arrive as the route's `inviteText`. */
export function JoinScreen({ navigation, route }) {
  const { apiUrl } = useServices();
  const family = useAppStore(selectFamily);
  const inviteText = route.params?.inviteText;
  const { code, error } = inviteText ? parseInviteText(inviteText, apiUrl) : {};

  function setInviteText(text) {
    // The scanner reports the same text for every frame in which the QR code is visible.
    if (text !== inviteText) navigation.setParams({ inviteText: text });
  }

  if (family) {
    return (
      <Screen title={TITLE}>
        <AlreadyInFamilyState familyName={family.name} />
      </Screen>
    );
  }
  if (code) {
    return (
      <Screen title={TITLE}>
        <InviteConfirmation key={code} code={code} onCancel={() => setInviteText(undefined)} />
      </Screen>
    );
  }
  return <InviteForm title={TITLE} error={error} onSubmit={setInviteText} />;
}
