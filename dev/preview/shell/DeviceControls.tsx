import type { PreviewPhone } from '../phone/createPreviewPhone';
import { CheckboxControl } from './CheckboxControl';
import { SelectControl } from './SelectControl';

const PERMISSION_STATUSES = ['granted', 'denied', 'undetermined'] as const;

interface Props {
  phone: PreviewPhone;
}

export function DeviceControls({ phone }: Props) {
  const { appLifecycle, billing, networkStatus, notifier, stepSource } = phone.fakes;

  /** A user changes a permission in the system's Settings app, and then returns. */
  function setPermissionStatus<Status>(state: { permissionStatus: Status }, status: Status) {
    appLifecycle.setForeground(false);
    state.permissionStatus = status;
    appLifecycle.setForeground(true);
  }

  return (
    <section>
      <h2>Phone</h2>
      <SelectControl
        label="Motion"
        options={[...PERMISSION_STATUSES, 'unavailable']}
        value={stepSource.state.permissionStatus}
        onChange={status => setPermissionStatus(stepSource.state, status)}
      />
      <SelectControl
        label="Notifications"
        options={PERMISSION_STATUSES}
        value={notifier.state.permissionStatus}
        onChange={status => setPermissionStatus(notifier.state, status)}
      />
      <CheckboxControl
        label="Camera allowed"
        isChecked={phone.photoPicker.isCameraAllowed}
        onChange={isCameraAllowed => Object.assign(phone.photoPicker, { isCameraAllowed })}
      />
      <CheckboxControl
        label="Offline"
        isChecked={!networkStatus.state.isOnline}
        onChange={isOffline => networkStatus.setOnline(!isOffline)}
      />
      <CheckboxControl
        label="Premium"
        isChecked={billing.state.activePlan !== null}
        onChange={isPremium => billing.setActivePlan(isPremium ? 'yearly' : null)}
      />
      <SelectControl
        label="Next purchase"
        options={['purchased', 'pending', 'cancelled', 'failed']}
        value={billing.state.purchaseOutcome}
        onChange={purchaseOutcome => Object.assign(billing.state, { purchaseOutcome })}
      />
    </section>
  );
}
